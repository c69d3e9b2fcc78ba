import { defineTexts } from '../textTree';

export const courseTexts = defineTexts({
  featured: {
    reach: { ja: '{{count}}都道府県', en: '{{count}} prefectures', enOne: '1 prefecture' },
    count: { ja: '{{count}}コース', en: '{{count}}\u00A0courses', enOne: '1\u00A0course' },
    lead: { ja: '編集部が選んだ、走りに行きたい道', en: "Our editors' pick of runs worth the trip" },
    themes: { ja: 'テーマで選ぶ', en: 'By theme' },
    regions: { ja: '地域で選ぶ', en: 'By region' },
    everywhere: { ja: '全国', en: 'All Japan' },
    prefectures: { ja: '都道府県', en: 'Prefecture' },
    wholeRegion: { ja: 'すべて', en: 'All' },
    why: { ja: 'おすすめの理由', en: 'Why we picked it' },
    none: { ja: 'おすすめコースはまだありません', en: 'No featured courses yet' },
  },

  gain: { ja: '累積標高', en: 'Elevation gain' },
  time: { ja: '所要時間', en: 'At my pace' },
  setPace: { ja: 'ペースを設定して所要時間を見る', en: 'Set my pace to see the time' },
  changePace: { ja: 'マイペース {{pace}} を変更', en: 'Change my pace ({{pace}})' },

  profile: {
    title: { ja: '高低図', en: 'Elevation profile' },
    hint: {
      ja: 'グラフをなぞると、その地点の標高と勾配がわかります。勾配は、その地点を中心とする{{length}}の平均です。',
      en: 'Trace the chart to read any point. A gradient is the average over the {{length}} around it.',
    },
    summary: {
      ja: '高低図。標高{{start}}mからスタートし、最高地点は{{peakKm}}km地点の{{highest}}m、最低地点は{{lowest}}m、フィニッシュは{{finish}}mです。',
      en: 'Elevation profile. Starts at {{start}} metres and finishes at {{finish}}. The highest point is {{highest}} metres, at kilometre {{peakKm}}; the lowest is {{lowest}}.',
    },
    point: {
      ja: '{{km}}km地点、標高{{metres}}m、{{slope}}',
      en: 'Kilometre {{km}}, {{metres}} metres high, {{slope}}',
    },
    uphill: { ja: '上り{{percent}}%', en: '{{percent}}% uphill' },
    downhill: { ja: '下り{{percent}}%', en: '{{percent}}% downhill' },
    level: { ja: '平坦', en: 'level' },
    position: { ja: '地点', en: 'At' },
    height: { ja: '標高', en: 'Height' },
    gradient: { ja: '勾配', en: 'Gradient' },
  },

  route: { ja: 'コース紹介', en: 'The route' },
  directions: { ja: '道順', en: 'Directions' },
  facilities: { ja: '設備', en: 'Facilities' },
  facts: { ja: 'コース情報', en: 'Course facts' },
  shape: { ja: 'コースの形', en: 'Shape' },
  surface: { ja: '路面', en: 'Surface' },
  terrain: { ja: '起伏', en: 'Terrain' },
  lighting: { ja: '照明', en: 'Lighting' },
  signals: { ja: '信号', en: 'Traffic signals' },
  signalCount: { ja: '{{count}}か所', en: '{{count}}' },
  noSignals: { ja: 'なし', en: 'None' },

  laps: {
    title: { ja: '周回計算', en: 'Lap helper' },
    target: { ja: '走りたい距離', en: 'Distance to run' },
    loop: { ja: '{{count}}周', en: '{{count}} laps', enOne: '1 lap' },
    out_and_back: { ja: '{{count}}往復', en: '{{count}} round trips', enOne: '1 round trip' },
    andRest: { ja: '{{laps}}と{{rest}}', en: '{{laps}} and {{rest}}' },
    basis: { ja: '{{lap}}のコースで{{target}}を走るには', en: '{{target}} on this {{lap}} course' },
    time: { ja: '{{pace}}で {{time}}', en: '{{time}} at {{pace}}' },
  },

  events: { ja: 'このコースのイベント', en: 'Events on this course' },
  nearby: { ja: '同じエリアのコース', en: 'Other courses in the area' },
  sources: { ja: '情報の出典', en: 'Sources' },
  source: { ja: '出典', en: 'Source' },
  factsDate: { ja: '情報確認日', en: 'Checked on' },
  mayHaveChanged: {
    ja: '現地の状況は変わることがあります。案内表示や規制に従って走ってください。',
    en: 'Things change. Follow the signs and any closures on the day.',
  },
  gpx: { ja: 'GPXをダウンロード', en: 'Download GPX' },

  saved: {
    save: { ja: 'コースを保存', en: 'Save course' },
    isSaved: { ja: '保存済み', en: 'Saved' },
    undo: { ja: '保存済み。押すと保存を解除します', en: 'Saved. Press to remove it' },
    remove: { ja: '{{name}}の保存を解除', en: 'Remove {{name}} from saved courses' },
    done: { ja: '保存しました。オフラインでも開けます。', en: 'Saved. It now opens offline too.' },
    about: {
      ja: 'この端末に保存されていて、オフラインでも開けます。',
      en: 'Kept on this device, so they open offline.',
    },
    withdrawn: { ja: '掲載終了', en: 'No longer listed' },
    withdrawnAdvice: {
      ja: '保存したときの内容です。いまは走れないかもしれません。',
      en: 'This is the copy that you saved. The course may no longer be open.',
    },
    none: { ja: '保存したコースはありません', en: 'No saved courses yet' },
    noneAdvice: {
      ja: 'コースを保存しておくと、電波の届かない場所でも開けます。',
      en: 'Save a course and it opens even without a signal.',
    },
  },
});
