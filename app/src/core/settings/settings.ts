import type { Language } from '@greek-radio/domain/names/language';
import { createStore } from 'zustand';
import type { KeyValueStore } from '@/core/platform/storage/key-value';
import { chosenLanguage } from '@/locales/language';

/** Each setting's choices. The first is its default. */
export const SETTING_CHOICES = {
  quality: ['auto', 'high', 'low'],
  mobileDataWarning: [true, false],
  theme: ['system', 'light', 'dark'],
  language: ['system', 'el', 'en'],
} as const;

type SettingName = keyof typeof SETTING_CHOICES;
export type SettingValues = { [Name in SettingName]: (typeof SETTING_CHOICES)[Name][number] };

export class Settings {
  readonly store;

  constructor(private readonly saved: KeyValueStore) {
    const values = Object.entries(SETTING_CHOICES).map(([name, choices]) => {
      const stored = saved.read(name);
      return [name, [...choices].find((choice) => choice === stored) ?? choices[0]];
    });
    this.store = createStore<SettingValues>(() => Object.fromEntries(values) as SettingValues);
  }

  /** A text table in the chosen language, for code outside the screens. */
  text<Text>(table: Record<Language, Text>): Text {
    return table[chosenLanguage(this.store.getState().language)];
  }

  set<Name extends SettingName>(name: Name, value: SettingValues[Name]): void {
    this.saved.write(name, value);
    this.store.setState({ [name]: value });
  }
}
