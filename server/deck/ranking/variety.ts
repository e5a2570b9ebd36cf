import { NO_CATEGORY, type Content } from '../index/content';
import type { Term } from '../index/lists';
import type { Slot } from '../slots';

export type Rule = (slot: Slot) => boolean;

const TWIN_SIMILARITY = 0.6;
const CARDS_BETWEEN_TWINS = 2;
/** A category that nobody liked yet comes once in this many cards. */
const CARDS_PER_UNTRIED_CATEGORY = 10;
const CARDS_PER_FITTING_CARD = 3;

interface Leanings {
  liked: Slot[];
  themes: Term[];
  likedByGroup: Set<Slot>;
}

/** Follows a page as it is laid out, and says what its next card should be like. */
export class Variety {
  private readonly row: Slot[] = [];
  private readonly categoryCounts = new Map<Term, number>();
  private readonly likedCategories: Set<Term>;
  private dealt = 0;
  private fitting = 0;

  constructor(
    private readonly content: Content,
    private readonly leanings: Leanings,
    ahead: Slot[],
  ) {
    this.likedCategories = new Set(leanings.liked.map((slot) => content.categoryOf(slot)));
    for (const slot of ahead) this.follow(slot);
  }

  add(slot: Slot): void {
    this.follow(slot);
    this.dealt++;
    if (this.fitsTaste(slot)) this.fitting++;
  }

  /** From the most wanted to none at all: the first rule that some candidate meets decides. */
  rulesForNext(): Rule[] {
    const { fitsTaste, isNoTwin, changesCategory, hasRoom } = this;
    const { likedByGroup, themes } = this.leanings;
    const isGroupsTurn = likedByGroup.size > 0 && this.dealt % 2 === 0;
    const owesTaste =
      themes.length > 0 && (this.fitting + 1) * CARDS_PER_FITTING_CARD <= this.dealt + 2;
    const rules: (Rule | false)[] = [
      isGroupsTurn && ((slot) => likedByGroup.has(slot)),
      owesTaste && ((slot) => fitsTaste(slot) && isNoTwin(slot)),
      owesTaste && fitsTaste,
      (slot) => hasRoom(slot) && changesCategory(slot) && isNoTwin(slot),
      (slot) => changesCategory(slot) && isNoTwin(slot),
      isNoTwin,
      () => true,
    ];
    return rules.filter((rule) => rule !== false);
  }

  private follow(slot: Slot): void {
    const category = this.content.categoryOf(slot);
    this.row.unshift(slot);
    this.categoryCounts.set(category, (this.categoryCounts.get(category) ?? 0) + 1);
  }

  private readonly fitsTaste: Rule = (slot) => this.content.hasAnyOf(slot, this.leanings.themes);

  private readonly isNoTwin: Rule = (slot) => {
    for (let back = 0; back < Math.min(CARDS_BETWEEN_TWINS, this.row.length); back++) {
      if (this.content.similarity(this.row[back] as Slot, slot) >= TWIN_SIMILARITY) return false;
    }
    return true;
  };

  private readonly changesCategory: Rule = (slot) => {
    const category = this.content.categoryOf(slot);
    return category === NO_CATEGORY || category !== this.content.categoryOf(this.row[0] ?? -1);
  };

  private readonly hasRoom: Rule = (slot) => {
    const category = this.content.categoryOf(slot);
    if (category === NO_CATEGORY || this.likedCategories.has(category)) return true;
    return (this.categoryCounts.get(category) ?? 0) * CARDS_PER_UNTRIED_CATEGORY <= this.row.length;
  };
}
