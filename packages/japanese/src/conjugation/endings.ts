/** Unfolds the conjugation rules into a tree of endings, one kana to a branch, as far as texts ask for it. */
import type { FormName } from '../token';
import { exits, followers, rules, type Rule, type State } from './rules';

/** All that follows a stem, such as させられなかった. */
export interface Ending {
  kana: string;
  forms: readonly FormName[];
  /** A place in `exits`, or -1 for a word that is not conjugated. */
  exit: number;
  /** The characters that may follow, when not all may. */
  onlyBefore: string | undefined;
  cost: number;
}

export const noEnding: Ending = {
  kana: '',
  forms: [],
  exit: -1,
  onlyBefore: undefined,
  cost: 0,
};

/** A rule of which `unread` is still to come. */
interface Trail {
  unread: string;
  next: string;
  forms: FormName[];
}

/** The rules loop (させられていたがって…), so a bound keeps the time for a phrase linear. */
const MOST_FORMS = 7;
const table: Partial<Record<string, Rule[]>> = rules;

function follow(trail: Trail): Trail[] {
  const onward = table[trail.next];
  if (trail.unread || !onward) {
    return trail.forms.length > MOST_FORMS ? [] : [trail];
  }
  return onward.flatMap(([unread, next, ...added]) => {
    const fresh = added.filter(form => !trail.forms.includes(form));
    // No form applies twice, though several parts of a word may be casual: わかんねえ.
    const repeats = added.some(
      form => form !== 'casual' && !fresh.includes(form),
    );
    return repeats
      ? []
      : follow({ unread, next, forms: [...trail.forms, ...fresh] });
  });
}

/** The names of the weights that make up an ending's cost. */
export function endingFeatures(
  state: State,
  forms: readonly FormName[],
): string[] {
  return [
    `ending ${state} ${forms[0] ?? 'plain'}`,
    ...forms.flatMap((form, i) => [
      `ending ${form}`,
      `ending ${forms[i - 1] ?? 'first'}+${form}`,
    ]),
  ];
}

export const FIRST_KANA = 'ぁ'.charCodeAt(0);
export const KANA_COUNT = 'ー'.charCodeAt(0) - FIRST_KANA + 1;

export class EndingTree {
  /** The endings that are complete here. */
  readonly endings: Ending[];
  /** By distance from `FIRST_KANA`: null where no ending goes on, undefined until `grow` has looked. */
  readonly branches: (EndingTree | null | undefined)[] = [];

  private constructor(
    private readonly kana: string,
    private readonly trails: Trail[],
    private readonly costOf: (forms: FormName[]) => number,
  ) {
    this.endings = trails
      .filter(trail => !trail.unread)
      .map(({ next, forms }) => ({
        kana,
        forms,
        exit: exits.findIndex(exit => exit === next),
        onlyBefore: followers[next],
        cost: costOf(forms),
      }));
  }

  static from(
    state: State,
    costs: Partial<Record<string, number>>,
  ): EndingTree {
    return new EndingTree(
      '',
      follow({ unread: '', next: state, forms: [] }),
      forms =>
        endingFeatures(state, forms).reduce(
          (sum, feature) => sum + (costs[feature] ?? 0),
          0,
        ),
    );
  }

  grow(branch: number): EndingTree | null {
    const char = String.fromCharCode(FIRST_KANA + branch);
    const trails = this.trails
      .filter(trail => trail.unread[0] === char)
      .flatMap(trail => follow({ ...trail, unread: trail.unread.slice(1) }));
    const grown = trails.length
      ? new EndingTree(this.kana + char, trails, this.costOf)
      : null;
    this.branches[branch] = grown;
    return grown;
  }
}
