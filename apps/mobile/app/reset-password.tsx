import { laterScreen } from '@/later/laterScreen';

export default laterScreen('ResetPasswordScreen');
