export const sharing = {
  preview: 'Bekijken en delen',
  preparing: 'Afbeelding wordt gemaakt',
  sharePhoto: 'Foto delen',
  captionCopied: 'Bijschrift gekopieerd. Plak het in je bericht.',
  caption: 'Bijschrift',
  signature: 'Vastgelegd met Bankstick',
  options: {
    spotName: 'Naam van de stek',
    spotNameHint: 'Met sector en sessietitel',
    setup: 'Setup',
    setupHint: 'Rig, aas en stickmix',
    quickShareHint: 'Direct delen laat beide altijd weg. Coördinaten worden nooit gedeeld.',
  },
  bestFish: 'Zwaarste: {{species}}, {{weight}}',
  totalWeight: 'totaalgewicht',
  session: {
    blank: 'Een blank',
    blankMessage: 'Volgende keer beter',
    waiting: 'Hengels liggen erin',
    waitingMessage: 'Wachten op de eerste vis',
    heaviest: 'Zwaarste vissen',
  },
  catch: {
    kicker: 'Op de kant',
    time: 'tijdstip',
    length: 'lengte',
    afterCast: 'na de worp',
  },
  period: {
    kicker: 'Mijn visserij',
    topSpot: 'Topstek: {{name}}',
  },
} as const;
