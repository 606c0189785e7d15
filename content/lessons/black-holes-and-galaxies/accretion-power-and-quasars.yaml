takeaway: Gas spiralling into a black hole can radiate about a tenth of its mass as energy, which lets a tiny region outshine a galaxy.
keywords: [quasar, accretion disc, black hole, Eddington limit, active galaxy, brightest objects, efficiency, jets]
steps:
  faint-star:
    title: A star that was not a star
    icon: sparkles
    text: In 1963, a faint "star" called 3C 273 turned out to be some two billion light-years away. To be visible at all, it had to outshine a hundred ordinary galaxies. Stranger still, such **quasars** can flicker within days. Why is that a problem?
    reveal: Nothing can flicker much faster than light can **cross** it. The source must be tiny.
  size:
    estimate: A quasar's X-rays double in brightness within 4 hours. Light crosses 1 AU in about 8 minutes. At most, roughly how wide is the source?
    answer: 30
    unit: AU
    hint: How far does light travel in that time?
    why: 240 minutes ÷ 8 = 30 AU, the distance from the Sun to Neptune. In a larger source, the changes from near and far parts would be smeared out.
  disc:
    text: The engine is a giant black hole being fed. Gas cannot fall straight in, because it is moving sideways, so it forms an **accretion disc**. Inner rings orbit faster than outer ones. Magnetic drag between them heats the gas and lets it creep inwards, shining while it is still **outside** the horizon.
    figure:
      alt: A disc of gas around a black hole is red at its rim and blue-white near the centre. Two narrow jets leave along its axis.
      caption: An illustration. Only some quasars have strong jets.
      drawing:
        height: 190
        svg: |
          <defs><radialGradient id=heat><stop offset=0.15 stop-color="#D6E8FF"/><stop offset=0.35 stop-color="#FFE9A8"/><stop offset=0.65 stop-color="#E8772E"/><stop offset=1 stop-color="#3A1622"/></radialGradient></defs>
          <rect width=320 height=190 rx=12 fill="#101833"/>
          <g transform="translate(160 95) rotate(-12)"><path d="M0 0L-7 90H7Z" fill="#7FC8FF" opacity=0.6/><circle r=140 transform="scale(1 0.3)" fill="url(#heat)"/><repeat n=4><ellipse rx={48+i*24} ry={14.4+i*7.2} fill=none stroke=black sw=1 opacity=0.18/></repeat><ellipse rx=24 ry=7.2 fill="#101833"/><path d="M0 -6L-7 -90H7Z" fill="#7FC8FF" opacity=0.8/><circle r=9 fill=black/></g>
  falling:
    text: A falling kilogram releases more energy the deeper it drops, and no well is deeper than this. By the disc's inner edge it has radiated about **10%** of its mc², more or less according to the hole's spin. Hydrogen fusion releases 0.7%.
    formula: L = \eta\,\dot M c^2
    symbols: { L: luminosity, η: "efficiency, about 0.1", Ṁ: mass falling in each second }
    spoken: L equals eta times M dot times c squared
  best-fuel:
    sort: Accretion onto a black hole releases about 10% of mc², fusion 0.7%, and fission 0.1%. Order these by the energy released.
    answer: [Splitting 30 kg of uranium, Fusing 10 kg of hydrogen, Accreting 1 kg of rubbish]
    ends: [Least, Most]
    hint: Multiply each mass by its efficiency.
    why: They convert 30 g, 70 g and 100 g. Gravity does not care what the fuel is made of. A few Suns a year can power a bright quasar.
  eddington:
    text: There is a ceiling. Light pushes on the gas that it hits, and if the push beats gravity, the fuel is blown away. The luminosity at which they balance is the **Eddington limit**. This quasar is as bright as three trillion Suns. Find how heavy its black hole must be.
    figure:
      alt: A blob of gas near a quasar has an outward arrow for the push of light and an inward arrow for gravity. A slider sets the black hole's mass, which lengthens the gravity arrow.
      drawing:
        height: 120
        sliders:
          mass: { label: Mass in millions of Suns, min: 20, max: 180, step: 20, value: 40 }
        readouts: { The gas: "{mass > 94 ? 'falls in' : 'is blown away'}" }
        svg: |
          <rect width=320 height=120 rx=12 fill="#101833"/><ellipse cx=32 cy=64 rx=10 ry=34 fill="#FFD98A"/><circle cx=32 cy=64 r=5 fill=black/><circle cx=204 cy=64 r=11 fill="#B07AD0"/>
          <arrow from=217,64 to=283,64 color="#FFD76A" sw=3/><text x=252 y=42 color="#FFD76A" bold>Light</text><text x=160 y=42 color="#6CD4FF" bold>Gravity</text><text x=204 y=92 color=white>Gas</text>
          <arrow from=191,64 to={191-mass*0.7},64 color="#6CD4FF" sw=3/>
  least-mass:
    gap: The figure shows a quasar as bright as 3 trillion Suns. One that is ten times as bright needs a black hole of at least about ___ solar masses to keep feeding.
    figure: eddington
    answer: a billion
    wrong: [10 million, 100 million, 10 billion]
    hint: Find the balance in the figure. Ten times the push needs ten times the pull.
    why: The balance here is near 100 million Suns, so the brighter quasar needs about a billion. Brightness alone gives a rough minimum mass.
  farther-out:
    tap: Close to a quasar, the push of light on thin gas is twice the pull of gravity. How do they compare ten times farther out?
    answer: The push is still twice the pull
    wrong:
      Gravity now wins easily: The light has weakened a hundredfold, but so has gravity.
      The push is twenty times the pull: Light spreads out and weakens just as gravity does.
    hint: How does each one depend on distance?
    why: Both follow an inverse-square law, so distance cancels. That is why the limit depends on the mass and not on where the gas is.
  asleep:
    text: Quasars were commonest about ten billion years ago, when galaxies were rich in gas. Their black holes have not gone anywhere. They sit at the centres of today's large galaxies, mostly dark for lack of food.
