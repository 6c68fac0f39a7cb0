export { CarScreen as default } from '@/features/car/car-screen';
