/** Reports the steps of a long job on standard error, which leaves standard output to results. */

export async function step<Result>(
  name: string,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  const began = performance.now();
  process.stderr.write(`  ${name}… `);
  const result = await work();
  process.stderr.write(
    `${((performance.now() - began) / 1000).toFixed(1)} s\n`,
  );
  return result;
}
