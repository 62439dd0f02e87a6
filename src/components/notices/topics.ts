import type { NoticeTopic } from '@shoal/core/contract/notices';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { Tone } from '@/lib/theme';

export const TOPIC_TILES: Record<NoticeTopic, { icon: LucideIcon; tone: Tone }> = {
  jobs: { icon: Briefcase, tone: 'accent' },
  pools: { icon: Users, tone: 'info' },
  assignments: { icon: ClipboardList, tone: 'warn' },
  entries: { icon: Clock, tone: 'good' },
  events: { icon: Calendar, tone: 'coral' },
  news: { icon: Newspaper, tone: 'info' },
  messages: { icon: MessageCircle, tone: 'accent' },
  account: { icon: User, tone: 'neutral' },
};
