export { VariantPickerScreen as default } from '@/components/home/variant-picker-screen';
