@import 'tailwindcss';
@import 'uniwind';

@source '../';
@source '../../app';

@theme {
  /* One family for each weight, because Android cannot select a loaded font by weight. */
  --font-sans: 'IBMPlexSans_400Regular';
  --font-sans-medium: 'IBMPlexSans_500Medium';
  --font-sans-semibold: 'IBMPlexSans_600SemiBold';
  --font-mono: 'IBMPlexMono_400Regular';
  --font-mono-medium: 'IBMPlexMono_500Medium';

  --radius-lg: 8px;
  --radius-2xl: 16px;
  --radius-3xl: 26px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f8f7f3;
      --color-card: #fffefb;
      --color-surface-muted: #ebe8e0;
      --color-border: #dcd8ce;
      --color-foreground: #2e2a26;
      --color-foreground-muted: #67625a;
      --color-stale: #757068;
      --color-primary: #a8540e;
      --color-on-primary: #fffefb;
      --color-chart-series: #27669f;
      --color-success: #3d6e1f;
      --color-warning: #7d5d00;
      --color-warning-fill: #d99100;
      --color-danger: #b3301f;
    }

    @variant dark {
      --color-background: #151313;
      --color-card: #1e1c1b;
      --color-surface-muted: #2b2927;
      --color-border: #353331;
      --color-foreground: #e6e4dc;
      --color-foreground-muted: #a3a097;
      --color-stale: #8a877f;
      --color-primary: #e08d3f;
      --color-on-primary: #151313;
      --color-chart-series: #6db3de;
      --color-success: #88b873;
      --color-warning: #f2c53d;
      --color-warning-fill: #f2c53d;
      --color-danger: #f47c6a;
    }
  }
}
