takeaway: Languages belong on the same branch of a family tree when they share changes, and not when they merely keep the same old features.
keywords: [family tree, subgroup, shared innovation, retention, language family, Austronesian, Germanic, homeland]
steps:
  homework:
    title: Who copied from whom?
    icon: memo
    text: Four pupils hand in their homework. Two give the same correct answer to question 1. The other two give the same bizarre wrong answer. Which pair does the teacher suspect?
    reveal: The second. Anyone can be right independently, but a shared **mistake** suggests a shared source.
  inherit:
    text: Languages are grouped by the same logic. A change, or **innovation**, passes to all the descendants of the language in which it happened. The rest keep the old form, a **retention**. Move the change around this imaginary family, and look at who is left unchanged.
    figure:
      alt: A family tree in which A and B are sisters, and C and D are sisters. The ancestor says pata. A change to fata can be placed above A and B, above C and D, or on D alone.
      drawing:
        height: 196
        sliders:
          branch: { label: p becomes f in, stages: [Parent of A and B, Parent of C and D, D alone], value: 0 }
        let:
          changed: [1, 1, 0, 0, 0, 0, 1, 1, 0, 0, 0, 1]
          names: [A, B, C, D]
          paths: ['M122 60L84 84L46 138M84 84L122 138', 'M198 60L236 84L198 138M236 84L274 138', 'M255 111L274 138']
          xs: [122, 198, 255]
          ys: [60, 60, 111]
        svg: |
          <path d="M160 36L84 84L46 138M84 84L122 138M160 36L236 84L198 138M236 84L274 138" color=muted sw=3/><box x=160 y=22 w=70 h=32 size=16 color=grey>pata</box>
          <path d={paths[branch]} color=orange sw=4.5/><circle cx={xs[branch]} cy={ys[branch]} r=9 fill=orange/>
          <repeat n=4><box x={46+i*76} y=164 w=64 h=50 size=15 color="{changed[branch*4+i] == 1 ? 'orange' : 'grey'}"><b>{names[i]}</b><br/>{changed[branch*4+i] == 1 ? 'fata' : 'pata'}</box></repeat>
  misleading:
    gap: Put the change in D alone, so that A, B and C all still say *pata*. The closest relative of C is ___.
    figure: inherit
    answer: language D
    wrong: [language A, language B]
    hint: Follow the branches, rather than the look of the words.
    why: C looks like A and B only because none of them changed. Overall similarity can point to the wrong tree.
  water:
    tap: English *water* and Swedish *vatten* keep an old Germanic *t*, which German changed in *Wasser*. What does this show about whether English is closer to Swedish or to German?
    audio:
      - { label: Swedish, alt: VAT-ten, say: vatten, language: sv-SE }
      - { label: German, alt: VAS-ser, say: Wasser, language: de-DE }
    answer: Nothing either way
    wrong:
      English is closer to Swedish: They share only a failure to change, which needs no common history.
      English is closer to German: That happens to be true, but this word gives no evidence for it.
      German split off before the others: A language can innovate at any time, even long after a split.
    hint: Is the shared feature an innovation or a retention?
    why: The *t* is a retention. Other evidence, from changes that they do share, puts English and German together in West Germanic.
  nesting:
    text: Innovations nest inside each other, and the nesting gives both the tree and the order of events. A change found in many languages usually happened earlier than one found in only some of them. Here are five imaginary languages, and the changes that each shows.
    figure:
      alt: Final vowels were lost in P, Q, R and S. The sound k became ch in P, Q and R. A new plural arose in P and Q. T has none of the changes.
      table: |
        _ | P | Q | R | S | T
        k became ch | ✓ @teal | ✓ @teal | ✓ @teal | _ | _
        New plural | ✓ @purple | ✓ @purple | _ | _ | _
        Final vowels lost | ✓ @blue | ✓ @blue | ✓ @blue | ✓ @blue | _
  relatives:
    sort: Going by these innovations, order the languages by how closely they are related to P.
    figure: nesting
    answer: [Q, R, S, T]
    ends: [Closest, Most distant]
    hint: Count the changes that each went through together with P.
    why: T left first. The rest lost their final vowels, and then S left. R shared one more change, and Q stayed with P the longest.
  best-evidence:
    tap: Common changes can happen twice by chance, and words can be borrowed. Which shared innovation is the safest evidence for a branch?
    answer: The same odd new irregular form of the verb "to be"
    wrong:
      The loss of the sound *h*: That has happened independently in a great many languages.
      The same new word for a mobile phone: Such words spread between languages of any family.
      A change from *k* to *ch* before the vowel *i*: This is one of the most natural changes, and often recurs.
    hint: Which is least likely to be either a coincidence or a loan?
    why: A quirk of core grammar is unlikely either to arise twice or to be borrowed.
  homeland:
    title: The tree points home
    text: The Austronesian family has about 1,200 languages, from Madagascar to Rapa Nui. All those outside Taiwan share a set of innovations, so they form just **one** branch. The other main branches are all on Taiwan. The deepest splits are there, so that is the likely homeland.
    figure:
      alt: Arrows lead from Taiwan through the Philippines, west to Madagascar and east into the Pacific.
      map:
        region: 32S 38E to 32N 179E
        places: |
          Taiwan: 23.7N 121E @orange
          Madagascar: 19S 47E
          Fiji: 17.8S 178E
        routes: |
          Taiwan -> 12N 122E -> 2S 114E -> 10S 85E -> Madagascar @blue
          12N 122E -> 1N 134E -> 4S 152E -> Fiji @blue
  voyages:
    timeline: Polynesian is a branch of Oceanic, which is a branch of Malayo-Polynesian, which is a branch of Austronesian. Order these ancestral languages.
    answer:
      Proto-Austronesian: about 3500 BCE
      Proto-Malayo-Polynesian: about 2000 BCE
      Proto-Oceanic: about 1200 BCE
      Proto-Polynesian: about 200 BCE
    hint: A branch is younger than the limb that it grows from.
    why: The order comes from nested innovations. The rough dates come from archaeology, which traces the same movement from Taiwan into the Pacific.
