import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { listEntries } from "@/test/locales"

const REPOSITORY_ROOT = path.join(__dirname, "../..")
const SOURCE_DIRECTORIES = [
  "backend/src",
  "frontend/components",
  "frontend/lib",
  "frontend/navigation",
  "frontend/screens",
  "frontend/services",
]
const PLURAL_SUFFIX_PATTERN = /_(?:one|other)$/
// A key that the code builds, such as `cards.kinds.${card.kind}`.
const KEY_TEMPLATE_PATTERN = /(?<=`)\w+\.(?:[\w.]|\$\{[^}]*\})+(?=`)/g

function readSources(directory) {
  const directoryPath = path.join(REPOSITORY_ROOT, directory)
  return readdirSync(directoryPath, { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => readFileSync(path.join(directoryPath, name), "utf8"))
}

function toKeyPattern(template) {
  const literalParts = template.replaceAll(".", "\\.").split(/\$\{[^}]*\}/)
  return new RegExp(`^${literalParts.join("(\\w+)")}$`)
}

const source = SOURCE_DIRECTORIES.flatMap(readSources).join("\n")
const sourceWords = new Set(source.match(/\w+/g))
const keyPatterns = source.match(KEY_TEMPLATE_PATTERN).map(toKeyPattern)

/** A template uses a key only if each variable part is a word in the source. */
function isKeyUsed(key) {
  return (
    source.includes(`"${key}"`) ||
    keyPatterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((part) => sourceWords.has(part)),
    )
  )
}

it.each(["frontend/locales", "backend/src/pages/locales"])(
  "%s has no key that the source does not use",
  (directory) => {
    const strings = jest.requireActual(`../../${directory}/en.json`)

    const unusedKeys = listEntries(strings)
      .map(([key]) => key)
      .filter((key) => !isKeyUsed(key))
      .filter((key) => !isKeyUsed(key.replace(PLURAL_SUFFIX_PATTERN, "")))

    expect(unusedKeys).toEqual([])
  },
)
