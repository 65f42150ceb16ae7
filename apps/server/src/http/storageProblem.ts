/// <reference lib="es2024.string" />
import { documentLimits } from '@notebook/model';
import { someContainer } from './someContainer';

/** Why a parsed JSON value is unsafe to store in either database, or null. */
export function storageProblem(value: unknown): string | null {
  return nestingProblem(value) ?? textProblem(value);
}

export function nestingProblem(value: unknown): string | null {
  const { nesting } = documentLimits;
  return nestsDeeperThan(nesting, value) ? `nests deeper than ${nesting} levels` : null;
}

export function textProblem(value: unknown): string | null {
  const holdsUnstorable = someContainer(
    [value],
    (container, values) =>
      values.some(isUnstorable) ||
      (!Array.isArray(container) && Object.keys(container).some(isUnstorable)),
  );
  return holdsUnstorable ? 'holds NUL or half of a surrogate pair' : null;
}

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

function isUnstorable(value: unknown): boolean {
  return typeof value === 'string' && (!value.isWellFormed() || value.includes('\0'));
}
