import type { Language } from '@greek-radio/domain/names/language';
import type { SettingValues } from '@/core/settings/settings';
import type { AppTheme } from '@/theme/theme';

export interface ChosenAppearance {
  themeChoice: SettingValues['theme'];
  theme: AppTheme;
  language: Language;
}
