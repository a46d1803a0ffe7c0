/** Stops waiting after `limitMs`. The work itself goes on. */
export const waitAtMost = (work: Promise<unknown>, limitMs: number): Promise<void> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, limitMs);
    void work.then(() => resolve(), reject).finally(() => clearTimeout(timer));
  });
