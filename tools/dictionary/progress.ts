/** Reports the steps of a long job on standard error, which leaves standard output to results. */

export async function step<Result>(
  name: string,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  const began = performance.now();
  const result = await work();
  console.error(
    `  ${name} (${((performance.now() - began) / 1000).toFixed(1)} s)`,
  );
  return result;
}
