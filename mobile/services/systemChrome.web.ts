import type { Theme } from '@/theme/useTheme';

export function matchTheme({ dark, colors }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = dark ? 'dark' : 'light';
  style.backgroundColor = colors.page;
}

export function matchLanguage(language: string): void {
  document.documentElement.lang = language;
}
