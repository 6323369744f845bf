/** Computes once for each immutable argument, and forgets the answer with the argument. */
export function memoize<A extends object, R>(compute: (argument: A) => R): (argument: A) => R {
  const answers = new WeakMap<A, R>();
  return (argument) => {
    if (!answers.has(argument)) answers.set(argument, compute(argument));
    return answers.get(argument) as R;
  };
}
