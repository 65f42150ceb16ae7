import { laterScreen } from '@/later/laterScreen';

export default laterScreen('ServerScreen');
