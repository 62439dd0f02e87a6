import type { ExpenseCategory } from '@shoal/core/rules/entries';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Receipt from 'lucide-react-native/icons/receipt';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

export const categories: Record<ExpenseCategory, { label: string; icon: LucideIcon }> = {
  travel: { label: 'Travel', icon: TrainFront },
  meals: { label: 'Meals', icon: Utensils },
  lodging: { label: 'Lodging', icon: BedDouble },
  equipment: { label: 'Equipment', icon: Wrench },
  other: { label: 'Other', icon: Receipt },
};
