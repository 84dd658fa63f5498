export function latestCode(inbox) {
  return inbox[0].text.match(/\b\d{6}\b/)[0];
}

export function otherThan(code) {
  return code === '000000' ? '000001' : '000000';
}
