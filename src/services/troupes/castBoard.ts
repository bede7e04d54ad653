import type { Character, Line, ScriptContent } from '../../types/script';
import type { Casting } from '../../types/troupe';

export interface CastPart {
  character: Character;
  /** Current members who play the character. */
  playerIds: string[];
  /** The other characters that those members play. */
  doubledCharacters: Character[];
  lines: Line[];
}

/** Lists the speaking parts, the largest first. */
export function listCastParts(
  { characters, lines }: Pick<ScriptContent, 'characters' | 'lines'>,
  castings: readonly Pick<Casting, 'userId' | 'characterIds'>[],
  memberIds: readonly string[],
): CastPart[] {
  const linesByCharacterId = new Map(
    characters.map(({ id }): [string, Line[]] => [id, []]),
  );
  for (const line of lines.filter(({ kind }) => kind === 'dialogue')) {
    line.characterIds.forEach(id => linesByCharacterId.get(id)?.push(line));
  }
  const currentCastings = castings.filter(({ userId }) =>
    memberIds.includes(userId),
  );

  return characters
    .map(character => {
      const players = currentCastings.filter(({ characterIds }) =>
        characterIds.includes(character.id),
      );
      const playedIds = new Set(
        players.flatMap(({ characterIds }) => characterIds),
      );
      return {
        character,
        playerIds: players.map(({ userId }) => userId),
        doubledCharacters: characters.filter(
          ({ id }) => id !== character.id && playedIds.has(id),
        ),
        lines: linesByCharacterId.get(character.id) ?? [],
      };
    })
    .filter(part => part.lines.length > 0)
    .sort((a, b) => b.lines.length - a.lines.length);
}
