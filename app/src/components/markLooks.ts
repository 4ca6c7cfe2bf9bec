import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';

export const markLooks = {
  banned: {tone: 'red', icon: Ban},
  vip: {tone: 'amber', icon: Crown},
} as const;
