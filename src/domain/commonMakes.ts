import type { InstrumentType } from './records';

type CommonMakes = {
  brands: { name: string; cuts: string[] }[];
  strengths: string[];
};

const NUMBERED_STRENGTHS = ['2', '2.5', '3', '3.5', '4', '1.5', '4.5', '5'];
const NAMED_STRENGTHS = [
  'Soft',
  'Medium soft',
  'Medium',
  'Medium hard',
  'Hard',
];

const SAXOPHONE_MAKES: CommonMakes = {
  brands: [
    {
      name: 'Vandoren',
      cuts: ['Traditional', 'Java', 'Java Red', 'V16', 'ZZ', 'V12', 'V21'],
    },
    { name: 'D’Addario', cuts: ['Select Jazz', 'Reserve', 'Royal', 'La Voz'] },
    { name: 'Rico', cuts: [] },
    { name: 'Légère', cuts: ['Signature', 'American Cut', 'Classic'] },
    { name: 'Rigotti', cuts: ['Gold'] },
  ],
  strengths: NUMBERED_STRENGTHS,
};

export const COMMON_MAKES: Record<InstrumentType, CommonMakes> = {
  clarinet: {
    brands: [
      { name: 'Vandoren', cuts: ['Traditional', 'V12', '56 Rue Lepic', 'V21'] },
      {
        name: 'D’Addario',
        cuts: ['Reserve', 'Reserve Classic', 'Reserve Evolution', 'Royal'],
      },
      { name: 'Rico', cuts: [] },
      { name: 'Légère', cuts: ['European Cut', 'French Cut', 'Signature'] },
      { name: 'Gonzalez', cuts: ['FOF', 'GD'] },
    ],
    strengths: NUMBERED_STRENGTHS,
  },
  soprano_sax: SAXOPHONE_MAKES,
  alto_sax: SAXOPHONE_MAKES,
  tenor_sax: SAXOPHONE_MAKES,
  baritone_sax: SAXOPHONE_MAKES,
  oboe: {
    brands: [
      { name: 'Handmade', cuts: ['Short scrape', 'Long scrape'] },
      { name: 'Jones', cuts: ['Artist'] },
      { name: 'Howarth', cuts: [] },
      { name: 'Légère', cuts: ['European Scrape', 'American Scrape'] },
    ],
    strengths: NAMED_STRENGTHS,
  },
  bassoon: {
    brands: [
      { name: 'Handmade', cuts: [] },
      { name: 'Jones', cuts: ['Artist'] },
      { name: 'Rieger', cuts: [] },
      { name: 'Légère', cuts: [] },
    ],
    strengths: NAMED_STRENGTHS,
  },
  other: { brands: [], strengths: NUMBERED_STRENGTHS },
};
