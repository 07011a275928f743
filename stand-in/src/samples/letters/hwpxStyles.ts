import { sizeOf } from './sheet';

/** A style's id is its place in these. */
export const LOOKS = [undefined, 'bold', 'red', 'struck', 'title'] as const;
export const SETTINGS = [undefined, 'centred', 'numbered'] as const;
export const RULED = 2;

export const NAMESPACES = ['head', 'paragraph', 'section', 'core']
  .map(name => `xmlns:h${name[0]}="http://www.hancom.co.kr/hwpml/2011/${name}"`)
  .join(' ');

const SCRIPTS = [
  'hangul',
  'latin',
  'hanja',
  'japanese',
  'other',
  'symbol',
  'user',
];

const list = (name: string, entries: string[]): string =>
  `<hh:${name} itemCnt="${entries.length}">${entries.join('')}</hh:${name}>`;

const forAllScripts = (name: string, value: number): string =>
  `<hh:${name} ${SCRIPTS.map(script => `${script}="${value}"`).join(' ')}/>`;

const fonts = SCRIPTS.map(
  script =>
    `<hh:fontface lang="${script.toUpperCase()}" fontCnt="1"><hh:font id="0" face="함초롬바탕" type="TTF" isEmbedded="0"/></hh:fontface>`,
);

const borders = ['NONE', 'SOLID'].map(
  (type, index) =>
    `<hh:borderFill id="${index + 1}">${['left', 'right', 'top', 'bottom'].map(side => `<hh:${side}Border type="${type}" width="0.12 mm" color="#000000"/>`).join('')}</hh:borderFill>`,
);

const characters = LOOKS.map((look, id) =>
  [
    `<hh:charPr id="${id}" height="${sizeOf(look) * 100}" textColor="${look === 'red' ? '#FF0000' : '#000000'}" shadeColor="none" borderFillIDRef="1">`,
    forAllScripts('fontRef', 0),
    forAllScripts('ratio', 100),
    forAllScripts('relSz', 100),
    look === 'bold' || look === 'title' ? '<hh:bold/>' : '',
    `<hh:strikeout shape="${look === 'struck' ? 'SOLID' : 'NONE'}" color="#000000"/></hh:charPr>`,
  ].join(''),
);

const levels = [1, 2, 3, 4, 5, 6, 7].map(
  level =>
    `<hh:paraHead start="1" level="${level}" numFormat="DIGIT" charPrIDRef="4294967295">^${level}.</hh:paraHead>`,
);

const paragraphs = SETTINGS.map((set, id) =>
  [
    `<hh:paraPr id="${id}"><hh:align horizontal="${set === 'centred' ? 'CENTER' : 'JUSTIFY'}" vertical="BASELINE"/>`,
    set === 'numbered' ? '<hh:heading type="NUMBER" idRef="1" level="0"/>' : '',
    '<hh:lineSpacing type="PERCENT" value="160" unit="HWPUNIT"/></hh:paraPr>',
  ].join(''),
);

export const HEADER = [
  `<hh:head ${NAMESPACES} version="1.4" secCnt="1"><hh:refList>`,
  list('fontfaces', fonts),
  list('borderFills', borders),
  list('charProperties', characters),
  list('numberings', [
    `<hh:numbering id="1" start="0">${levels.join('')}</hh:numbering>`,
  ]),
  list('paraProperties', paragraphs),
  list('styles', [
    '<hh:style id="0" type="PARA" name="바탕글" paraPrIDRef="0" charPrIDRef="0"/>',
  ]),
  '</hh:refList></hh:head>',
].join('');
