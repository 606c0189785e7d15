takeaway: Plants of fiery places either survive a fire or reseed after it, but each is suited to a particular interval between fires.
keywords: [fire, bushfire, wildfire, banksia, serotiny, seeds, bark, eucalyptus, resprouting]
steps:
  locked-cone:
    title: Locked until it burns
    text: Some Australian banksias make seeds and then refuse to drop them. The seeds sit for years in woody cases, glued shut with resin. It takes the heat of a fire to break the seal. Storing seeds like this is called **serotiny**.
    figure:
      alt: A banksia cone in three stages. Its woody cases are shut, then flames scorch it, and afterwards the cases gape and winged seeds fall onto ash.
      drawing:
        height: 200
        sliders:
          stage: { label: Time, stages: [Before, The fire, Weeks later], value: 0 }
        let:
          notes: [Sealed with resin, Thick wood shields the seeds, Seeds fall on cool ash]
        svg: |
          <rect x=4 y=184 w=312 h=12 rx=6 fill=grey-soft/>
          <path d="M100 140Q100 168 60 184" fill=none stroke=brown-mid sw=10/>
          <g if="stage == 1"><icon name=fire x=48 y=128 size=84/><icon name=fire x=150 y=134 size=84/></g>
          <rect x=64 y=14 w=72 h=136 rx=34 fill="{stage == 0 ? '#a98a63' : '#5d5048'}"/>
          <repeat n=6><g transform="translate({82+(i%2)*36} {38+i*18}) rotate({i%2 == 0 ? 12 : -12})"><ellipse cx=0 cy=0 rx=19 ry="{stage == 2 ? 13 : 9}" fill=#8a5a34 stroke=#3d2a1a sw=1/><ellipse cx=0 cy=0 rx=16 ry={0.8+stage*stage*1.6} fill=#21160e/></g></repeat>
          <g if="stage == 2"><repeat n=4><g transform="translate({166+i*32} {112+i*20}) rotate({i*35-30})"><path d="M0 0Q-14 -20 2 -22Q14 -16 0 0Z" fill=brown-mid/><circle cx=0 cy=0 r=4 fill=brown/></g></repeat></g>
          <text x=240 y=46 w=124 bold>{notes[stage]}</text>
  why-wait:
    tap: Why might a banksia seed do better just after a fire than in an ordinary year?
    answer: It lands on open ground with few rivals
    wrong:
      It takes its energy for growth from the heat: A seedling runs on stored food and then on sunlight. The ash is cold by the time it sprouts.
      It no longer needs rain to sprout: It still waits for rain. Fire changes what stands around it.
    hint: Picture the ground under thick scrub, then the same ground after it has burned.
    why: Fire clears away the shade and the thirsty neighbours, and its ash holds minerals. So many seeds fall at once that animals cannot eat them all.
  survivors:
    text: Many banksias die in the fire that frees their seeds. Other plants survive it. Flames often pass within minutes, and heat moves slowly through bark and soil. A eucalyptus keeps spare buds under both, and within weeks its black trunk is fuzzy with new shoots.
    figure:
      alt: A burnt eucalyptus with green shoots sprouting along its trunk and from a woody swelling just below the ground.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=156 w=312 h=40 rx=6 fill=brown-soft/>
          <ellipse cx=110 cy=168 rx=28 ry=14 fill=brown-mid/><path d="M92 176L64 190M128 176L156 190M110 180V194" stroke=brown-mid sw=4/>
          <g fill=none stroke=#5d5652><path d="M110 152V78" sw=18/><path d="M108 82L76 40L68 12M112 80L142 42L146 10" sw=9/><path d="M78 42L46 30M140 44L172 28" sw=4/></g>
          <repeat n=6><g transform="translate({i%2 == 0 ? 101 : 119} {132-i*11}) scale({i%2 == 0 ? -1 : 1} 1)" fill=green-mid><path d="M0 0Q4 -16 20 -16Q16 -2 0 0ZM0 0Q14 -8 26 0Q12 7 0 0Z"/></g></repeat>
          <path d="M88 162Q74 152 70 138" color=green/><path d="M72 144Q54 144 50 130Q66 128 72 144ZM71 142Q62 126 70 118Q78 130 71 142Z" fill=green-mid/>
          <label x=246 y=88 to=142,98 w=116>Shoots from buds under the bark</label>
          <label x=246 y=176 to=136,168 w=124>Buried store of buds and starch</label>
  bark:
    text: Thick bark is a remarkably good shield. Double its thickness, and heat takes about **four times** as long to reach the living layer beneath. Triple it, and the time grows ninefold. The cork in a wine bottle is the fire jacket of a Mediterranean oak.
  bark-time:
    estimate: Doubling the thickness of bark makes it protect four times as long. If 1 cm protects a trunk for 3 minutes, how long does 4 cm protect it?
    answer: 48
    unit: minutes
    tolerance: 0.05
    hint: How many doublings take you from 1 cm to 4 cm?
    why: Two doublings give 3 × 4 × 4 = 48 minutes. That is why a grass fire can kill saplings and leave the old trees barely marked.
  read-the-plant:
    match: Match each plant to what you would expect to see six months after a fire.
    answer:
      Tall pine with thick bark and no low branches: A scorched trunk under a green crown
      Thin-barked shrub with sealed woody fruits: A dead parent ringed by seedlings
      Shrub with a woody swelling underground: Dead stems with new shoots at the base
      Thin-barked tree with soft, short-lived seeds: No sign of recovery
    hint: For each, ask which living part the heat could not reach.
    why: Whatever was shielded starts the recovery, whether it is the crown, the seeds or the buried buds. A plant that shields nothing must arrive again from elsewhere.
  interval:
    title: Is more fire always better?
    icon: hourglass-not-done
    text: A banksia seedling may need ten years to build up a good store of seeds. An old bush eventually dies, and its unopened seeds are mostly wasted. So the plant depends less on fire itself than on the right **interval** between fires.
  best-interval:
    gap: A shrub is killed by fire, starts storing seeds at age 6 and dies of old age at 40. It will do best with a fire every ___ years.
    answer: 18
    wrong: [2, 5, 90]
    hint: The fire must come while living plants are holding seeds.
    why: After 18 years the bushes carry a large store. Fires under six years apart kill them before they have any seeds, which can wipe the species out locally. At 90 years they are long dead.
