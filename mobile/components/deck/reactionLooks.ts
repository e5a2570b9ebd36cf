import type { ReactionKind } from '@gift-discovery/domain/vocabulary';

import type { IconName } from '@/components/ui/Icon';
import type { ColorName, Tone } from '@/theme/palettes';

export const reactionLooks: Record<ReactionKind, { icon: IconName; tone: Tone; ink: ColorName }> = {
  pass: { icon: 'close', tone: 'slate', ink: 'slate' },
  like: { icon: 'heart', tone: 'solid', ink: 'brand' },
  superlike: { icon: 'star', tone: 'amber', ink: 'amber' },
};
