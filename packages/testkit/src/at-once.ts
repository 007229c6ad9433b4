export const atOnce = <Result>(times: number, call: (at: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: times }, (_, at) => call(at)));
