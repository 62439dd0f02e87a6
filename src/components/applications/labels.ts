import type { ApplicationStatus } from '@shoal/core/rules/stages';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { Tone } from '@/lib/theme';

export const APPLICATION_STATUS_PILLS: Record<
  ApplicationStatus,
  { label: string; tone: Tone; icon: LucideIcon }
> = {
  applied: { label: 'Applied', tone: 'info', icon: Send },
  offered: { label: 'Offered', tone: 'accent', icon: Sparkles },
  hired: { label: 'Hired', tone: 'good', icon: BadgeCheck },
  not_selected: { label: 'Not selected', tone: 'neutral', icon: CircleMinus },
};

export function isUndecided(status: ApplicationStatus): boolean {
  return status === 'applied' || status === 'offered';
}
