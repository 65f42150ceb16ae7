export function enexNote(
  title: string,
  html: string,
  rest = '<created>20190310T150000Z</created>',
) {
  return `<note><title>${title}</title><content><![CDATA[<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE en-note SYSTEM "http://xml.evernote.com/pub/enml2.dtd"><en-note>${html}</en-note>]]></content>${rest}</note>\n`;
}

export function enexResource(name: string, base64 = 'AAAA') {
  return `<resource><data encoding="base64">${base64}</data><mime>image/png</mime><resource-attributes><file-name>${name}</file-name></resource-attributes></resource>`;
}

export function enex(notes: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE en-export SYSTEM "http://xml.evernote.com/pub/evernote-export4.dtd">
<en-export application="Evernote">\n${notes.join('')}</en-export>\n`;
}
