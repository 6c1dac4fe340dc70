export { ProgramsScreen as default } from '@/components/programs/programs-screen';
