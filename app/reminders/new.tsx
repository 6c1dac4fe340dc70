export { NewReminderScreen as default } from '@/components/reminders/reminder-editor-screens';
