import type { races } from '../../../db/tables/catalogue';
import { paragraphs } from '../cells/text';
import { column, type ColumnsOf } from '../column';

/** The headed sections of a race's guidelines. */
export const guideColumns = {
  eligibility: column('参加資格', 'Eligibility', paragraphs),
  reception: column('受付案内', 'Reception', paragraphs, { aliases: ['当日の受付', '受付場所'] }),
  baggage: column('手荷物', 'Baggage', paragraphs, { aliases: ['荷物預かり', '手荷物預かり'] }),
  aid: column('エイド', 'Aid', paragraphs, { aliases: ['給水', '給水・給食', 'aid stations'] }),
  access: column('アクセス', 'Access', paragraphs, { aliases: ['交通', '交通案内'] }),
} satisfies Partial<ColumnsOf<typeof races.$inferSelect>>;
