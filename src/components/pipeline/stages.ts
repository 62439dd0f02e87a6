import type { Stage } from '@shoal/core/rules/stages';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hand from 'lucide-react-native/icons/hand';
import Send from 'lucide-react-native/icons/send';
import Star from 'lucide-react-native/icons/star';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { Tone } from '@/lib/theme';

export const STAGE_LOOKS: Record<Stage, { label: string; tone: Tone; icon: LucideIcon }> = {
  sourced: { label: 'Sourced', tone: 'neutral', icon: UserSearch },
  interested: { label: 'Interested', tone: 'info', icon: Hand },
  shortlisted: { label: 'Shortlisted', tone: 'accent', icon: Star },
  offered: { label: 'Offered', tone: 'warn', icon: Send },
  hired: { label: 'Hired', tone: 'good', icon: BadgeCheck },
  rejected: { label: 'Rejected', tone: 'bad', icon: CircleX },
};
