import { NO_CATEGORY, type Content } from '../index/content';
import type { Term } from '../index/lists';
import type { Slot } from '../slots';

/** What the rules ask of a product. It is looked up once, since they ask again for every card. */
export interface Character {
  slot: Slot;
  category: Term;
  fitsTaste: boolean;
}

export type Rule = (product: Character) => boolean;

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

const fitsTaste: Rule = (product) => product.fitsTaste;
const anyCard: Rule = () => true;

/** Follows a page as it is laid out, and says what its next card should be like. */
export class Variety {
  private readonly row: Character[] = [];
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
    for (const slot of ahead) this.follow(this.characterOf(slot));
  }

  characterOf(slot: Slot): Character {
    const { content, leanings } = this;
    const isFitting = leanings.themes.length > 0 && content.hasAnyOf(slot, leanings.themes);
    return { slot, category: content.categoryOf(slot), fitsTaste: isFitting };
  }

  add(product: Character): void {
    this.follow(product);
    this.dealt++;
    if (product.fitsTaste) this.fitting++;
  }

  /** From the most wanted to none at all: the first rule that some candidate meets decides. */
  rulesForNext(): Rule[] {
    const { likedByGroup, themes } = this.leanings;
    const isGroupsTurn = likedByGroup.size > 0 && this.dealt % 2 === 0;
    const owesTaste =
      themes.length > 0 && (this.fitting + 1) * CARDS_PER_FITTING_CARD <= this.dealt + 2;
    const rules: (Rule | false)[] = [
      isGroupsTurn && (({ slot }) => likedByGroup.has(slot)),
      owesTaste && ((product) => product.fitsTaste && this.isNoTwin(product)),
      owesTaste && fitsTaste,
      (product) => this.changesCategory(product) && this.hasRoom(product) && this.isNoTwin(product),
      (product) => this.changesCategory(product) && this.isNoTwin(product),
      (product) => this.isNoTwin(product),
      anyCard,
    ];
    return rules.filter((rule) => rule !== false);
  }

  private follow(product: Character): void {
    this.row.unshift(product);
    this.categoryCounts.set(product.category, (this.categoryCounts.get(product.category) ?? 0) + 1);
  }

  private isNoTwin({ slot }: Character): boolean {
    for (let back = 0; back < Math.min(CARDS_BETWEEN_TWINS, this.row.length); back++) {
      const earlier = this.row[back] as Character;
      if (this.content.similarity(earlier.slot, slot) >= TWIN_SIMILARITY) return false;
    }
    return true;
  }

  private changesCategory({ category }: Character): boolean {
    return category === NO_CATEGORY || category !== this.row[0]?.category;
  }

  private hasRoom({ category }: Character): boolean {
    if (category === NO_CATEGORY || this.likedCategories.has(category)) return true;
    return (this.categoryCounts.get(category) ?? 0) * CARDS_PER_UNTRIED_CATEGORY <= this.row.length;
  }
}
