export { DataUsageScreen as default } from '@/features/usage/data-usage-screen';
