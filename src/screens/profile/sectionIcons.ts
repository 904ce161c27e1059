import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hospital from 'lucide-react-native/icons/hospital';
import Pill from 'lucide-react-native/icons/pill';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '../../components/Icon';
import type { ProfileSectionName } from '../../domain/profile';

export const sectionIcons: Record<ProfileSectionName, Glyph> = {
  programs: ClipboardList,
  contacts: Users,
  medications: Pill,
  surgeries: Hospital,
};
