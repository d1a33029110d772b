// A link's page as it looks before any script runs, and as a messaging app previews it.
import { FIRST_PAINT_ID, type FirstPaint } from '@carryover/core/protocol/joining';
import { type InvitationHeading, invitationHeading } from '@carryover/core/round/invitation';
import escapeHtml from 'escape-html';

// The heading of the app's InvitationScreen in the dark theme. The app covers it, then removes it.
const STYLE = `
#root{position:relative}
#${FIRST_PAINT_ID}{position:fixed;inset:0;box-sizing:border-box;max-width:520px;margin:auto;
padding:calc(env(safe-area-inset-top) + 56px) 16px;text-align:center;overflow-wrap:anywhere;color:#9a978a;
font:13px/18px -apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif}
#${FIRST_PAINT_ID} b{display:block;font-size:11px;line-height:normal;font-weight:800;letter-spacing:1.4px;text-transform:uppercase}
#${FIRST_PAINT_ID} h1{margin:8px 0;color:#ebe9df;font:700 34px "Times New Roman","Liberation Serif",serif}
#${FIRST_PAINT_ID} i{display:block;width:6px;height:6px;margin:19px auto;background:var(--accent);rotate:45deg}`;

function headingOf(answer: FirstPaint): InvitationHeading {
  // A member may still be let in once the app has shown its token, so a refusal is not painted.
  if ('error' in answer)
    return { lead: 'Join a round on', title: 'Carryover', detail: 'Golf scores and side bets' };
  const { reply } = answer;
  return 'preview' in reply
    ? invitationHeading(reply.preview.organizerName, reply.preview)
    : invitationHeading(reply.invite.invitedBy, reply.invite.seat?.preview);
}

export function withFirstPaint(page: string, answer: FirstPaint, publicUrl: string): string {
  const { lead, title, detail } = headingOf(answer);
  const openGraph = Object.entries({
    type: 'website',
    site_name: 'Carryover',
    title: `${lead} ${title}`,
    description: detail,
    url: publicUrl + answer.path,
    image: `${publicUrl}/link-preview.png`,
  }).map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`);
  const head = `<title>${escapeHtml(`${lead} ${title}`)}</title>${openGraph.join('')}
<meta name="robots" content="noindex" /><style>${STYLE}</style>`;
  const painted = `<div id="${FIRST_PAINT_ID}" data-answer="${escapeHtml(JSON.stringify(answer))}">
<b>${escapeHtml(lead)}</b><h1>${escapeHtml(title)}</h1>${escapeHtml(detail)}<i></i>Loading…</div>`;
  // Functions, as "$&" in a course's name would otherwise be read as a pattern.
  return page.replace(/<title>.*<\/title>/, () => head).replace('<body>', () => `<body>${painted}`);
}
