import { formatInviteCode, languages, type Language } from '@notebook/model';
import { renderSVG } from 'uqr';
import { senderNames } from '../../../foundations/mail/mailWords';
import { invitationWords } from './invitationWords';

interface Invitation {
  address: string;
  /** What the QR code opens. */
  link: string;
  code?: string;
  contact?: string;
}

const style = `
  @page { margin: 14mm }
  body { max-width: 182mm; margin: 8mm auto 0; padding: 0 4mm; color: #1c1917; background: #fff; font: 10.5pt/1.4 system-ui, sans-serif }
  header, footer { text-align: center }
  svg { width: 84mm; max-width: 100% }
  h1, h2 { font-family: Georgia, serif; line-height: 1.2 }
  h1 { margin: 0 0 5mm; font-size: 24pt; overflow-wrap: anywhere }
  h2 { margin: 0; font-size: 14pt; min-height: 2.4em }
  code { display: block; font: bold 24pt ui-monospace, monospace; letter-spacing: .08em }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(50mm, 1fr)); gap: 7mm; margin: 7mm 0 4mm; padding-top: 7mm; border-top: 1px solid }
  ol { margin: 0; padding-left: 1.3em }
  li { margin-bottom: .5em }`;

/** One sheet of A4 or Letter, with nothing to fetch. */
export function invitationPage({ address, link, code, contact }: Invitation): string {
  const label = (key: 'code' | 'help') =>
    languages
      .map((lang) => `<span lang="${lang}">${invitationWords[lang][key]}</span>`)
      .join(' · ');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${senderNames.en}</title>
<style>${style}</style>
<header>
  <a href="${asText(link)}" aria-label="QR code">${renderSVG(link, { ecc: 'M', border: 4 })}</a>
  <h1>${asText(address.replace(/^https:\/\//, ''))}</h1>
  ${code ? `<p>${label('code')}<code>${formatInviteCode(code)}</code></p>` : ''}
</header>
<main>${languages.map(section).join('')}</main>
${contact ? `<footer>${label('help')}: ${asText(contact)}</footer>` : ''}
</html>`;
}

function section(language: Language): string {
  const { lead, steps } = invitationWords[language];
  return `
  <section lang="${language}">
    <h2>${senderNames[language]}</h2>
    <p>${lead}</p>
    <ol>${steps.map((step) => `<li>${step}</li>`).join('')}</ol>
  </section>`;
}

function asText(text: string): string {
  return text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}
