export { EditReminderScreen as default } from '@/components/reminders/reminder-editor-screens';
