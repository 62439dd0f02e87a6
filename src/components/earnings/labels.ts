import type { EarningStage } from '@shoal/core/rules/earnings';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Tone } from '@/lib/theme';

export const EARNING_STAGE_PILLS: Record<EarningStage, { label: string; tone: Tone; icon: LucideIcon }> = {
  submitted: { label: 'Submitted', tone: 'info', icon: Hourglass },
  approved: { label: 'Approved', tone: 'good', icon: CircleCheck },
  sent: { label: 'Sent to payroll', tone: 'accent', icon: Wallet },
};
