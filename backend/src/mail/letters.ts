// Every email that the server sends. None holds text that a user typed, so none can be turned into spam.

export interface Letter {
  subject: string;
  text: string;
  link: string;
}

const letter = (subject: string, before: string, link: string, after: string): Letter => ({
  subject,
  link,
  text: `${before}\n\n${link}\n\n${after}\n`,
});

export const claimLetter = (link: string): Letter =>
  letter(
    'Claim your rounds on Carryover',
    'Open this link to add your earlier rounds to your account:',
    link,
    'It works once, within 24 hours. If you did not ask for it, ignore it.',
  );

export const resetLetter = (link: string): Letter =>
  letter(
    'Reset your Carryover password',
    'Open this link to choose a new password:',
    link,
    'It works once, within an hour. If you did not ask for it, ignore it.',
  );

export const claimedLetter = (link: string): Letter =>
  letter(
    'A player you added has claimed their rounds',
    'Someone you added by phone number has claimed their rounds.\nYour profile shows who:',
    link,
    'If it is the wrong person, you can undo the claim there.',
  );
