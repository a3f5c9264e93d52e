// What a device can do to the app while it runs.

export const fillStorage = (page) =>
  page.evaluate(() => {
    let [text, step] = ['', 1 << 22];
    while (step >= 1) {
      try {
        localStorage.setItem('filler', text + 'x'.repeat(step));
        text = localStorage.filler;
      } catch {
        step /= 2;
      }
    }
  });

export const freeStorage = (page) =>
  page.evaluate(() => localStorage.removeItem('filler'));

/** Restarts the app with these raw texts in storage. */
export async function restartWith(page, texts) {
  await page.evaluate((values) => Object.assign(localStorage, values), texts);
  await page.reload();
}

/** Changes the address book or its permission from outside the app. */
export const changeBook = (page, fields) =>
  page.evaluate((changed) => {
    localStorage.sampleContacts = JSON.stringify({
      ...JSON.parse(localStorage.sampleContacts),
      ...changed,
    });
  }, fields);

/** Makes the given write to the address book, counted from 1, hang until it is let go. */
export async function holdWrite(page, number) {
  await page.evaluate((remaining) => {
    const { setItem } = Storage.prototype;
    const { setTimeout } = window;
    Storage.prototype.setItem = function (key, value) {
      setItem.call(this, key, value);
      if (key !== 'sampleContacts' || --remaining !== 0) return;
      // The sample book ends each write with a timer.
      window.setTimeout = (finish) =>
        Object.assign(window, { setTimeout, finish });
    };
  }, number);
  return {
    reached: () => page.waitForFunction(() => window.finish),
    letGo: () => page.evaluate(() => window.finish()),
  };
}
