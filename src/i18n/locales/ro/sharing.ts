export const sharing = {
  preview: 'Vezi și distribuie',
  preparing: 'Se pregătește imaginea',
  sharePhoto: 'Distribuie poza',
  captionCopied: 'Text copiat. Lipește-l în postare.',
  caption: 'Descriere',
  signature: 'Notat cu Bankstick',
  options: {
    spotName: 'Numele locului',
    spotNameHint: 'Cu sectorul și titlul partidei',
    setup: 'Tactică',
    setupHint: 'Montură, momeală și mix PVA',
    quickShareHint:
      'Distribuirea rapidă le omite mereu pe amândouă. Coordonatele nu se distribuie niciodată.',
  },
  bestFish: 'Cel mai mare: {{species}}, {{weight}}',
  totalWeight: 'greutate totală',
  session: {
    blank: 'Fără pește',
    blankMessage: 'Data viitoare va fi mai bine',
    waiting: 'Lansetele în apă',
    waitingMessage: 'În așteptarea primului pește',
    heaviest: 'Cei mai grei pești',
  },
  catch: {
    kicker: 'Pe mal',
    time: 'ora trăsăturii',
    length: 'lungime',
    afterCast: 'după lansare',
  },
  period: {
    kicker: 'Bilanțul meu',
    topSpot: 'Cel mai bun loc: {{name}}',
  },
} as const;
