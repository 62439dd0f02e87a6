import type { Role } from '@shoal/core/rules/access';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

export interface Badges {
  notices: number;
  messages: number;
}

/** A tab is always on show; a link is on a desktop, and in the menu on a phone; the rest are in the menu. */
type Placement = 'tab' | 'link' | 'menu';

interface Destination {
  label: string;
  href: string;
  icon: LucideIcon;
  placement: Placement;
  roles: Role[];
  badge?: keyof Badges;
}

const talent: Role[] = ['talent'];
const staff: Role[] = ['recruiter', 'admin'];
const all = [...talent, ...staff];

const destinations: Destination[] = [
  { label: 'Home', href: '/', icon: House, placement: 'tab', roles: all },
  { label: 'Jobs', href: '/jobs', icon: Briefcase, placement: 'tab', roles: all },
  { label: 'Work', href: '/work', icon: Clock, placement: 'tab', roles: talent },
  { label: 'Events', href: '/events', icon: Calendar, placement: 'tab', roles: talent },
  { label: 'Talent', href: '/talent', icon: UserSearch, placement: 'tab', roles: staff },
  { label: 'Approvals', href: '/approvals', icon: ClipboardCheck, placement: 'tab', roles: staff },
  {
    label: 'Messages',
    href: '/messages',
    icon: MessageCircle,
    placement: 'tab',
    roles: all,
    badge: 'messages',
  },
  { label: 'Applications', href: '/applications', icon: Send, placement: 'link', roles: talent },
  { label: 'Earnings', href: '/earnings', icon: Wallet, placement: 'link', roles: talent },
  { label: 'Assignments', href: '/assignments', icon: ClipboardList, placement: 'link', roles: staff },
  { label: 'Reports', href: '/reports', icon: ChartColumn, placement: 'link', roles: staff },
  { label: 'Payroll', href: '/payroll', icon: Banknote, placement: 'link', roles: staff },
  { label: 'Pools', href: '/pools', icon: Users, placement: 'link', roles: all },
  { label: 'Redeployment', href: '/redeployment', icon: Repeat, placement: 'link', roles: staff },
  { label: 'Events', href: '/events', icon: Calendar, placement: 'link', roles: staff },
  { label: 'News', href: '/news', icon: Newspaper, placement: 'link', roles: all },
  { label: 'Profile', href: '/profile', icon: User, placement: 'menu', roles: talent },
  { label: 'Company', href: '/company', icon: Building, placement: 'menu', roles: staff },
  { label: 'Moderation', href: '/moderation', icon: Shield, placement: 'menu', roles: ['admin'] },
  { label: 'Settings', href: '/settings', icon: Settings, placement: 'menu', roles: all },
];

export function listDestinations(role: Role, ...placements: Placement[]): Destination[] {
  return destinations.filter(
    ({ roles, placement }) => roles.includes(role) && placements.includes(placement),
  );
}

/** Role-restricted routes that are not in a menu. */
const unlistedRoutes: Pick<Destination, 'href' | 'roles'>[] = [
  { href: '/edit-profile', roles: talent },
  ...['/board', '/edit-job', '/edit-event', '/edit-news', '/import'].map((href) => ({ href, roles: staff })),
];

/** False when the first segment of `pathname` is restricted to other roles. */
export function canAccessRoute(role: Role, pathname: string): boolean {
  const basePath = `/${pathname.split('/')[1]}`;
  const matches = [...destinations, ...unlistedRoutes].filter(({ href }) => href === basePath);
  return matches.length === 0 || matches.some(({ roles }) => roles.includes(role));
}

export function isCurrent({ href }: Destination, pathname: string): boolean {
  const area = pathname.split('/')[1] ?? '';
  // A job's board has an address of its own, but is reached from Jobs.
  return href === `/${area === 'board' ? 'jobs' : area}`;
}
