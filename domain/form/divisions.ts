// Which of a distance's divisions a runner belongs in, by sex and age on race day.
import { unitFee } from '../fees';
import { birthDateOf, type RunnerDetails } from '../runnerDetails';
import type { Division } from '../schemas/race';
import { ageOn } from './age';
import type { FormRules } from './rules';
import { problem, type FormProblem } from './typing';

type Divided = Pick<FormRules, 'divisions' | 'raceDay' | 'feeYen'>;
type TypedRunner = Partial<RunnerDetails> | null | undefined;

const FIELD = 'answers.divisionId';
const SEXES = { female: { ja: '女性', en: 'women' }, male: { ja: '男性', en: 'men' } };

const fitsAge = ({ minAge, maxAge }: Division, age: number) =>
  age >= (minAge ?? 0) && age <= (maxAge ?? Infinity);

/** A runner who is neither female nor male chooses among all, rather than being shut out. */
const fitsSex = (division: Division, sex: string | undefined) =>
  division.sex === null || division.sex === sex || sex === 'other';

/** None until the birth date is known. */
export function fittingDivisions({ divisions, raceDay }: Divided, runner: TypedRunner): Division[] {
  const birthDate = birthDateOf(runner);
  if (birthDate === null) return [];
  const age = ageOn(birthDate, raceDay);
  return divisions.filter((division) => fitsAge(division, age) && fitsSex(division, runner?.sex));
}

/** The only one that fits, or the chosen one of several. */
export function divisionFor(rules: Divided, runner: TypedRunner, chosenId?: string): Division | undefined {
  const fitting = fittingDivisions(rules, runner);
  return fitting.length === 1 ? fitting[0] : fitting.find(({ id }) => id === chosenId);
}

function whyNoneFits(divisions: readonly Division[], age: number, sex: string | undefined): FormProblem {
  const open = divisions.filter((division) => fitsSex(division, sex));
  const onlySex = open.length === 0 && divisions[0]?.sex;
  if (onlySex)
    return problem(
      FIELD,
      `この種目は${SEXES[onlySex].ja}のみです`,
      `This distance is for ${SEXES[onlySex].en} only`,
    );

  const youngest = Math.min(...open.map(({ minAge }) => minAge ?? 0));
  const oldest = Math.max(...open.map(({ maxAge }) => maxAge ?? Infinity));
  const [ja, en] =
    age < youngest
      ? [`この種目は${youngest}歳以上が対象です`, `This distance is for ages ${youngest} and over`]
      : age > oldest
        ? [`この種目は${oldest}歳以下が対象です`, `This distance is for ages up to ${oldest}`]
        : ['この種目には該当する部門がありません', 'This distance has no division for that age'];
  return problem(FIELD, `${ja}（大会当日${age}歳）`, `${en}. The runner is ${age} on race day`);
}

/** For a runner whose birth date and sex are in order. */
export function divisionProblems(rules: Divided, runner: TypedRunner, chosenId?: string): FormProblem[] {
  const birthDate = birthDateOf(runner);
  if (rules.divisions.length === 0 || birthDate === null) return [];
  const fitting = fittingDivisions(rules, runner);
  if (fitting.length === 0)
    return [whyNoneFits(rules.divisions, ageOn(birthDate, rules.raceDay), runner?.sex)];

  const chosen = rules.divisions.find(({ id }) => id === chosenId);
  if (chosen && !fitting.includes(chosen))
    return [
      problem(
        FIELD,
        `「${chosen.label}」は年齢または性別が対象外です`,
        `${chosen.label} is not for the runner's age or sex`,
      ),
    ];
  const division = divisionFor(rules, runner, chosenId);
  if (!division) return [problem(FIELD, '部門を選んでください', 'Choose a division')];
  return unitFee(rules, null, division) === null
    ? [
        problem(
          FIELD,
          `「${division.label}」の参加料は未定です`,
          `The fee for ${division.label} is not announced`,
        ),
      ]
    : [];
}
