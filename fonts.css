/*
 * The web's fonts, under the family names in src/lib/theme.ts. The files in public/fonts are Fontsource's subsets of the
 * variable fonts, named with their MD5 hash so that the server marks them immutable. A browser downloads a subset
 * only when the page has a character in its `unicode-range`. public/index.html preloads the two Latin subsets.
 */

@font-face {
  font-family: Outfit_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/outfit-latin-ext.57938c1094481860042a6a9a8d96e38d.woff2);
  unicode-range: U+100-328, U+1E80-1EF3;
}

@font-face {
  font-family: Outfit_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/outfit-latin.29c227bdc6e27537b9b932a375a2d6e4.woff2);
  unicode-range:
    U+D, U+20-7E, U+A0-AC, U+AE-FF, U+131, U+152-153, U+2BC, U+2C6, U+2DA, U+2DC, U+300-301, U+303-304, U+308,
    U+2013-2014, U+2018-201A, U+201C-201E, U+2022, U+2026, U+2039-203A, U+2044, U+20AC, U+2122, U+2191,
    U+2193, U+2212, U+2215;
}

@font-face {
  font-family: Outfit_700Bold;
  font-weight: 700;
  font-display: swap;
  src: url(/fonts/outfit-latin-ext.57938c1094481860042a6a9a8d96e38d.woff2);
  unicode-range: U+100-328, U+1E80-1EF3;
}

@font-face {
  font-family: Outfit_700Bold;
  font-weight: 700;
  font-display: swap;
  src: url(/fonts/outfit-latin.29c227bdc6e27537b9b932a375a2d6e4.woff2);
  unicode-range:
    U+D, U+20-7E, U+A0-AC, U+AE-FF, U+131, U+152-153, U+2BC, U+2C6, U+2DA, U+2DC, U+300-301, U+303-304, U+308,
    U+2013-2014, U+2018-201A, U+201C-201E, U+2022, U+2026, U+2039-203A, U+2044, U+20AC, U+2122, U+2191,
    U+2193, U+2212, U+2215;
}

@font-face {
  font-family: SourceSans3_400Regular;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/source-sans-3-cyrillic.d4a5d3021882d9bb66dde557edd845ee.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116;
}

@font-face {
  font-family: SourceSans3_400Regular;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/source-sans-3-greek.50516cedb63b5c8ea6d31c569e5fc09f.woff2);
  unicode-range: U+0370-0377, U+037A-037F, U+0384-038A, U+038C, U+038E-03A1, U+03A3-03FF;
}

@font-face {
  font-family: SourceSans3_400Regular;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/source-sans-3-latin-ext.c6ba61588d7dd56f44f290b51adebe63.woff2);
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+0304, U+0308, U+0329, U+1D00-1DBF,
    U+1E00-1E9F, U+1EF2-1EFF, U+2020, U+20A0-20AB, U+20AD-20C4, U+2113, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: SourceSans3_400Regular;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/source-sans-3-vietnamese.f6a7c367a888dbad825bf528e729e2d1.woff2);
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+0300-0301, U+0303-0304,
    U+0308-0309, U+0323, U+0329, U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: SourceSans3_400Regular;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/source-sans-3-latin.9ef356ea553ac473c76cc863ff644c35.woff2);
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+0304, U+0308, U+0329,
    U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212, U+2215, U+FEFF, U+FFFD;
}

@font-face {
  font-family: SourceSans3_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/source-sans-3-cyrillic.d4a5d3021882d9bb66dde557edd845ee.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116;
}

@font-face {
  font-family: SourceSans3_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/source-sans-3-greek.50516cedb63b5c8ea6d31c569e5fc09f.woff2);
  unicode-range: U+0370-0377, U+037A-037F, U+0384-038A, U+038C, U+038E-03A1, U+03A3-03FF;
}

@font-face {
  font-family: SourceSans3_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/source-sans-3-latin-ext.c6ba61588d7dd56f44f290b51adebe63.woff2);
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+0304, U+0308, U+0329, U+1D00-1DBF,
    U+1E00-1E9F, U+1EF2-1EFF, U+2020, U+20A0-20AB, U+20AD-20C4, U+2113, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: SourceSans3_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/source-sans-3-vietnamese.f6a7c367a888dbad825bf528e729e2d1.woff2);
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+0300-0301, U+0303-0304,
    U+0308-0309, U+0323, U+0329, U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: SourceSans3_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/source-sans-3-latin.9ef356ea553ac473c76cc863ff644c35.woff2);
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+0304, U+0308, U+0329,
    U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212, U+2215, U+FEFF, U+FFFD;
}
