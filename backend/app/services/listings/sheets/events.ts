import { tokyoDate } from '@domain/time';
import { bookIdOf } from '@domain/entries/entryRecord';
import { courses, events, races } from '../../../db/tables/catalogue';
import { withEntriesFollowing } from '../../entries/listingChanges';
import { orElse } from '../cells/cellType';
import { choice, yesOrNo } from '../cells/choices';
import { calendarDate } from '../cells/dates';
import { closingMoment } from '../cells/moments';
import { kilometres } from '../cells/distances';
import { people, yen } from '../cells/numbers';
import { splitRange } from '../cells/periods';
import { identifier, line, paragraphs } from '../cells/text';
import { endingTime, pace, timeOfDay } from '../cells/times';
import { cutsBelowHeld, entriesUnder } from '../planning/capacity';
import { refuse, type Draft } from '../planning/draft';
import type { ListingStore } from '../planning/listingRules';
import { listingSheet } from '../planning/listingSheet';
import { checkReferences } from '../planning/references';
import { tableStore } from '../planning/tableStore';
import { column, listColumns, type Cells } from '../column';
import { municipalEvents, PUBLISHED_BY_OTHERS } from './municipalEvents';
import { englishName, enterableColumns, housekeepingColumns, idColumn, placeColumns } from './sharedColumns';
import type { PlanContext } from '../sheet';

type EventRow = typeof events.$inferSelect;

const eventType = choice<EventRow['type']>({
  practice: ['練習会', 'Practice', '練習', 'practice session'],
  seminar: ['セミナー', 'Seminar', '講習会', '講座', '教室'],
  other: ['その他', 'Other'],
});

const level = choice({
  beginner: ['初心者', 'Beginner', '初級', '初級者', '初心者向け'],
  intermediate: ['中級', 'Intermediate', '中級者'],
  advanced: ['上級', 'Advanced', '上級者'],
  all: ['どなたでも', 'All levels', '全レベル', '誰でも'],
});

const payment = choice({
  free: ['無料', 'Free'],
  at_venue: ['当日払い', 'At the venue', '当日', '現地払い', '会場払い'],
  in_advance: ['事前払い', 'In advance', '事前', '前払い', '事前決済'],
});

const rainPolicy = choice({
  held: ['雨天決行', 'Held in rain', '決行'],
  light_rain: ['小雨決行', 'Held in light rain'],
  cancelled: ['雨天中止', 'Cancelled in rain', '中止'],
  indoors: ['屋内', 'Indoors', '屋内開催', '室内'],
});

/** `10:00~12:00` gives an end too. */
function rangeOver(text: string, startKey: string, endKey: string): Cells | undefined {
  const [start, end = ''] = splitRange(text) ?? [];
  return start ? { [startKey]: start, [endKey]: end } : undefined;
}

const columns = listColumns<EventRow>({
  id: idColumn('イベントID', 'Event ID'),
  title: column('イベント名', 'Title', line(), {
    required: true,
    aliases: ['名称', 'タイトル', 'name', 'event name'],
  }),
  titleEn: englishName,
  startDate: column('開始日', 'Start date', calendarDate, {
    required: true,
    aliases: ['開催日', '日付', 'date'],
    spread: (text) => rangeOver(text, 'startDate', 'endDate'),
  }),
  startTime: column('開始時刻', 'Start time', timeOfDay, {
    aliases: ['開始時間'],
    spread: (text) => rangeOver(text, 'startTime', 'endTime'),
  }),
  endDate: column('終了日', 'Last day', calendarDate),
  endTime: column('終了時刻', 'End time', endingTime, { aliases: ['終了時間'] }),
  ...placeColumns,
  type: column('種別', 'Type', orElse('other', eventType), { aliases: ['種類'] }),
  feeYen: column('参加料', 'Fee', yen, { aliases: ['料金(基本)', '参加費', '料金'] }),
  payment: column('支払方法', 'Payment', payment, { aliases: ['支払い方法'] }),
  capacity: column('定員', 'Capacity', people, { aliases: ['募集人数'] }),
  applicationDeadline: column('申込締切', 'Application deadline', closingMoment, {
    aliases: ['申込期限日', '参加申込終了日', '申込期限', '受付終了', '締切', 'deadline'],
  }),
  enteredElsewhere: column('外部申込', 'Entered elsewhere', yesOrNo, {
    hint: {
      ja: '「あり」なら申込方法を案内するだけで、申込も支払いも受け付けません。空欄の新規登録は、申込方法があれば「あり」です',
      en: 'With yes, it only says how to apply, and takes no application or money. Left blank, a new event is yes if it has that text',
    },
  }),
  howToApply: column('申込方法', 'How to apply', paragraphs, {
    aliases: ['申し込み方法', '参加申込方法', '申込み方法'],
  }),
  meetingPoint: column('集合場所', 'Meeting point', line(500)),
  organiser: column('主催', 'Organiser', line(500), { aliases: ['主催団体', '主催者', 'organizer'] }),
  contact: column('連絡先', 'Contact', line(500), { aliases: ['問い合わせ先', 'お問い合わせ', '問合せ先'] }),
  level: column('レベル', 'Level', level),
  fastestPaceSec: column('最速ペース', 'Fastest pace', pace),
  slowestPaceSec: column('最遅ペース', 'Slowest pace', pace),
  distanceKm: column('距離km', 'Distance km', kilometres, { aliases: ['距離', 'distance'] }),
  changingRoom: column('更衣室', 'Changing room', yesOrNo),
  lockers: column('ロッカー', 'Lockers', yesOrNo),
  rainPolicy: column('雨天時', 'Rain policy', rainPolicy, { aliases: ['雨天'] }),
  whatToBring: column('持ち物', 'What to bring', paragraphs),
  series: column('シリーズ', 'Series', line(), {
    hint: { ja: '繰り返す回に同じ名前を付けます', en: 'The same for every date of a session that repeats' },
  }),
  raceId: column('対象大会ID', 'Race ID', identifier, { aliases: ['大会ID'] }),
  courseId: column('コースID', 'Course ID', identifier),
  ...enterableColumns,
  ...housekeepingColumns,
});

function complete({ record, stored, rows: [{ cells }] }: Draft<EventRow>) {
  if (record.payment === 'free') record.feeYen ??= 0;
  // Only an editor's word opens somebody else's event to applications, and only that closes one again.
  record.enteredElsewhere ??=
    stored?.enteredElsewhere ?? Boolean(cells[PUBLISHED_BY_OTHERS] ?? record.howToApply);
}

function check(draft: Draft<EventRow>) {
  const { startDate, startTime, endDate, endTime, applicationDeadline, fastestPaceSec, slowestPaceSec } =
    draft.record;
  const lastDay = endDate ?? startDate;
  if (lastDay < startDate) {
    refuse(draft, 'endDate', { ja: '開始日より前になっています', en: 'The last day is before the first' });
  }
  if (lastDay === startDate && startTime && endTime && endTime < startTime) {
    refuse(draft, 'endTime', {
      ja: '開始時刻より前になっています。日をまたぐときは終了日も入れてください',
      en: 'It ends before it starts. If it runs past midnight, give its last day too',
    });
  }
  if (applicationDeadline && tokyoDate(applicationDeadline) > lastDay) {
    refuse(draft, 'applicationDeadline', { ja: '開催日より後になっています', en: 'This is after the event' });
  }
  if (fastestPaceSec && slowestPaceSec && fastestPaceSec > slowestPaceSec) {
    refuse(draft, 'slowestPaceSec', {
      ja: '最速ペースより速くなっています',
      en: 'This is faster than the fastest pace',
    });
  }
  if (draft.record.payment === 'free' && draft.record.feeYen) {
    refuse(draft, 'payment', {
      ja: '参加料があるのに無料になっています',
      en: 'An event with a fee cannot be free',
    });
  }
}

const reachesEntries = ({ stored, record }: Draft<EventRow>) =>
  stored !== undefined &&
  (['startDate', 'startTime', 'disruption', 'callOffRefundYen', 'capacity'] as const).some(
    (key) => stored[key] !== record[key],
  );

const eventsAlone = tableStore('events', events, { order: [events.startDate, events.startTime] });

const store: ListingStore<EventRow> = {
  ...eventsAlone,
  save(tx, drafts, now) {
    const bookIds = drafts.filter(reachesEntries).map(({ record }) => bookIdOf({ eventId: record.id }));
    return withEntriesFollowing(tx, bookIds, now, () => eventsAlone.save(tx, drafts, now));
  },
};

const BINDING_KEYS = ['capacity', 'enteredElsewhere', 'startDate', 'startTime'];

async function checkApplications(drafts: Draft<EventRow>[], context: PlanContext) {
  const entered = await entriesUnder(drafts, context, {
    kind: 'events',
    idOf: ({ id }) => id,
    bindingKeys: BINDING_KEYS,
  });
  for (const draft of drafts) {
    const { stored, record } = draft;
    const { live, held } = entered(record.id);
    draft.entrantsOf = () => live;
    const cut = stored && cutsBelowHeld(stored.capacity, record.capacity, held);
    if (cut) refuse(draft, 'capacity', cut);
  }
}

export const eventSheet = listingSheet<EventRow>({
  title: { ja: 'イベント', en: 'Events' },
  columns,
  foreignLayout: municipalEvents,
  store,
  nameKey: 'title',
  identity: ['title', 'startDate', 'prefectureCode'],
  tieBreaks: ['startTime', 'town', 'venue', 'meetingPoint'],
  complete,
  check,
  async checkAll(drafts, context) {
    await checkReferences(context.tx, drafts, 'raceId', races);
    await checkReferences(context.tx, drafts, 'courseId', courses);
    await checkApplications(drafts, context);
  },
});
