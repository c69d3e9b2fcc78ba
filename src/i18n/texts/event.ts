import { defineTexts } from '../textTree';

export const eventTexts = defineTexts({
  pace: { ja: 'ペース', en: 'Pace' },
  placesLeft: { ja: '残り枠', en: 'Places left' },
  whenAndWhere: { ja: '日時・場所', en: 'When and where' },
  time: { ja: '時間', en: 'Time' },
  meetingPoint: { ja: '集合場所', en: 'Meeting point' },
  rain: { ja: '雨天時', en: 'If it rains' },
  onTheDay: { ja: '当日の準備', en: 'On the day' },
  level: { ja: 'レベル', en: 'Level' },
  whatToBring: { ja: '持ち物', en: 'What to bring' },
  changingRoom: { ja: '更衣室', en: 'Changing room' },
  applying: { ja: '申し込み', en: 'Applying' },
  untilStart: { ja: '開始時刻まで', en: 'The start' },
  deadline: { ja: '申込締切', en: 'Apply by' },
  organiser: { ja: '主催', en: 'Organiser' },
  contact: { ja: '連絡先', en: 'Contact' },
  howToApply: { ja: '申込方法', en: 'How to apply' },
  askOrganiser: {
    ja: 'このイベントはアプリからは申し込めません。主催者にお問い合わせください。',
    en: 'This event is not applied for in the app. Ask its organiser.',
  },
  elsewhere: { ja: '主催者へ申込', en: 'Apply to the organiser' },
  otherDates: { ja: 'ほかの日程', en: 'Other dates' },
  race: { ja: '目標の大会', en: 'The race it prepares for' },
  course: { ja: '走るコース', en: 'The course' },
});
