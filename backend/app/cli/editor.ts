import { Command } from 'commander';
import { accountEmailSchema } from '@domain/schemas/account';
import { OperatorError } from '../core/settings';
import { withSite } from './withSite';

export const editorCommand = new Command('editor')
  .description('make an editor, and print the one-time link that sets their password')
  .argument('<email>', "the editor's mail address")
  .option('--remove', 'take the role away, and leave an ordinary member')
  .action(async (typed: string, { remove }: { remove?: true }) => {
    const { data: email } = accountEmailSchema.safeParse(typed);
    if (!email) throw new OperatorError(`"${typed}" is not a mail address.`);
    if (remove) {
      const wasEditor = await withSite((site) => site.portal.accounts.dismissEditor(email));
      if (!wasEditor) throw new OperatorError(`${email} is not an editor.`);
      return console.log(`${email} is no longer an editor.`);
    }
    const link = await withSite((site) => site.portal.accounts.appointEditor(email));
    console.log(`${email} is an editor. This link sets the password. It works once, for 24 hours:\n${link}`);
  });
