import type { ReactNode } from 'react';

import type { DeckContext } from '@/hooks/deck/useDeckContext';

import { EventFiltersSheet } from './EventFiltersSheet';
import { EventPickerSheet } from './EventPickerSheet';
import { QuickIdeaSheet } from './QuickIdeaSheet';
import { SelfFiltersSheet } from './SelfFiltersSheet';

export type DeckSheet = 'filters' | 'events' | 'quick idea' | null;

interface DeckSheetsProps {
  sheet: DeckSheet;
  context: DeckContext;
  onChange: (sheet: DeckSheet) => void;
}

/** A sheet is mounted as it opens, so that its fields start from the filters in force. */
export function DeckSheets({ sheet, context, onChange }: DeckSheetsProps): ReactNode {
  const onClose = (): void => onChange(null);
  const exits = { onClose, onQuickIdea: (): void => onChange('quick idea') };

  if (sheet === 'quick idea') return <QuickIdeaSheet onClose={onClose} />;
  if (sheet === 'events') return <EventPickerSheet {...exits} />;
  if (sheet === null) return null;
  if (context.kind === 'self') return <SelfFiltersSheet context={context} {...exits} />;
  return context.kind === 'event' && <EventFiltersSheet context={context} {...exits} />;
}
