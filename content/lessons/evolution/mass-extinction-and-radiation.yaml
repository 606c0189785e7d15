takeaway: A mass extinction empties many ways of life at once, and the survivors' descendants then branch out to fill them.
keywords: [mass extinction, asteroid, dinosaurs, Chicxulub, mammals, adaptive radiation, iridium, survivors]
steps:
  waiting:
    title: A very long wait
    icon: rat
    text: Mammals and their close kin lived beside dinosaurs for well over 100 million years, and hardly any grew bigger than a badger. Then, within about ten million years, some became as large as cows. What had changed?
    reveal: The large animals had gone. About **three quarters of all species** vanished 66 million years ago.
  clay:
    text: Rocks around the world mark the moment with a thin band of clay. It is rich in iridium, a metal that is rare in Earth's crust but commoner in meteorites. In 1980 scientists proposed an asteroid strike. A buried crater of the right age, 180 km wide, was later identified in Mexico.
    figure:
      alt: A rock column with dinosaur and ammonite fossils below a thin dark band and none above. Beside it, a graph of iridium spikes exactly at the band.
      caption: A sketch that combines several sites.
      drawing:
        height: 190
        svg: |
          <rect x=8 y=24 w=150 h=74 fill="#D9B892"/><rect x=8 y=98 w=150 h=7 fill="#4A3F3A"/><rect x=8 y=105 w=150 h=78 fill="#E8E0CC"/>
          <icon name=game:t-rex-skull color=black x=48 y=136 size=46/><icon name=game:ammonite-fossil color=black x=116 y=128 size=32/><icon name=game:rat color=black x=120 y=166 size=22/><icon name=game:rat color=black x=112 y=74 size=24/>
          <text x=36 y=38 color=black bold>After</text><text x=40 y=171 color=black bold>Before</text>
          <path d="M176 24V183" color=muted sw=1/><arrow from=176,24 to=310,24 color=muted sw=1/><text x=244 y=11 color=purple bold>Iridium</text>
          <path d="M182 183L184 160L181 140L184 120L183 106L300 101Q196 94 190 76L183 50L184 28" color=purple sw=2.5/>
  worldwide:
    tap: A thin layer rich in iridium lies at the same level in Italy, Denmark and New Zealand. Why does finding it in all three matter?
    answer: It points to one planet-wide event
    wrong:
      It shows that a separate asteroid landed in each country: Dust from one large impact can circle the globe.
      It shows that dinosaur bones contain iridium: The metal is in the clay, including clay from sea floors where no dinosaur lived.
    hint: What could you conclude from just one site?
    why: One site might be a local oddity. The same layer on opposite sides of the Earth means that something spread fallout everywhere.
  darkness:
    text: Dust, soot and haze dimmed the Sun for months or years. Plants and plankton stopped growing, and the animals that needed them starved. On land, almost nothing heavier than about 25 kg came through. The survivors tended to be small, sheltered, and able to live on seeds, insects or rotting matter.
  odds:
    sort: Sunlight fails for two years. Order these animals by their chance of coming through.
    answer: [A 6-tonne eater of fresh leaves, A 10 kg hunter of small animals, A 50 g burrower that eats seeds and grubs]
    ends: [Worst chance, Best chance]
    hint: Ask how much food each needs, and whether that food exists in the dark.
    why: The giant's food vanishes at once. The hunter depends on scarce survivors. The burrower needs little, and buried seeds last for years. Being superbly adapted to normal times was no protection.
  radiation:
    text: When the light returned, there were leaves with no large grazers and prey with no large hunters. Even a clumsy beginner could succeed in those roles. The surviving lines split again and again, each adapting to a different living. Such a burst is an **adaptive radiation**.
    figure:
      alt: Lines of descent run upwards through time. Most dinosaur lines stop at the impact, and one continues and branches as birds. A surviving mammal line branches into bats, horses, whales and monkeys.
      caption: A sketch. Several lines of birds and of mammals survived.
      drawing:
        height: 230
        sliders:
          s: { label: Time, stages: [Before, The impact, Afterwards], value: 2 }
        svg: |
          <path d="M80 208V196M80 196Q24 190 24 160M80 196Q66 186 66 160M80 196Q108 186 108 160" color=green sw=3/><path d="M230 208V196Q206 188 206 160M230 196Q254 188 254 160" color=orange sw=3/>
          <text x=80 y=219 color=green bold>Dinosaurs</text><text x=230 y=219 color=orange bold>Mammals</text>
          <icon name=bird x=108 y=146 size=22/><icon name=rat x=206 y=146 size=22/>
          <g opacity="{s == 0 ? 1 : 0.3}"><icon name=sauropod x=24 y=142 size=34/><icon name=t-rex x=66 y=142 size=34/><icon name=chipmunk x=254 y=146 size=22/></g>
          <g if="s > 0"><path d="M6 118H270" color=red dashed/><icon name=comet x=294 y=114 size=32/><path d="M108 132V104" color=green sw=3/><path d="M206 132V104" color=orange sw=3/></g>
          <g if="s > 1">
            <repeat n=3><path d="M108 104Q{28+i*42} 92 {28+i*42} 48" color=green sw=3/></repeat><repeat n=4><path d="M206 104Q{164+i*43} 92 {164+i*43} 48" color=orange sw=3/></repeat>
            <icon name=penguin x=28 y=26 size=34/><icon name=owl x=70 y=26 size=34/><icon name=parrot x=112 y=26 size=34/><icon name=bat x=164 y=26 size=34/><icon name=horse x=207 y=26 size=34/><icon name=whale x=250 y=26 size=34/><icon name=monkey x=293 y=26 size=34/>
          </g>
  replacements:
    match: Match each vanished reptile to the mammal that later took up a similar way of life.
    answer:
      Triceratops, a horned eater of low plants: Rhinoceros
      A long-necked browser of treetops: Giraffe
      Mosasaurus, a giant hunter at sea: Orca
      Velociraptor, a small, quick hunter: Jackal
    hint: Compare what they ate and where they found it.
    why: None of these mammals descends from its reptile. Similar opportunities shaped new animals from different starting material, over tens of millions of years.
  elsewhere:
    gap: Radiations need empty ways of life. A flock of seed-eating birds is most likely to radiate after reaching ___.
    answer: forested islands with no birds
    wrong: [a rainforest full of birds, a bare rock with no plants]
    hint: Look for plenty of different foods and few competitors.
    why: Remote islands offer the same openings as an extinction. In Hawaii, one kind of finch gave rise to over 50 species, including nectar-sippers and bark-probers.
