import { laterScreen } from '@/later/laterScreen';

export default laterScreen('PrivacyScreen');
