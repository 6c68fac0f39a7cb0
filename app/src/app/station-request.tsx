export { StationRequestScreen as default } from '@/features/settings/station-request-screen';
