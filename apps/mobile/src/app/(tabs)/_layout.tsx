export { MainTabs as default } from '@/navigation/main-tabs';
