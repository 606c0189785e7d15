takeaway: Your body makes a vast range of antibodies at random in advance, and an infection selects and multiplies the few cells whose antibody fits.
keywords: [antibody, antigen, B cell, clonal selection, immune system, memory cell, plasma cell, booster, affinity]
steps:
  never-seen:
    title: Ready for anything
    icon: shield
    text: Attach a brand-new laboratory chemical to a protein and inject it into a rabbit. Within weeks, the rabbit makes antibodies that grip that very chemical. No ancestor ever met it. Does the body mould an antibody around the intruder?
    reveal: No. A cell with a matching antibody **was there already**, made by chance.
  shuffle:
    text: Antibodies are made by **B cells**. As each B cell develops, it cuts up its own DNA and joins one segment from each of several sets, chosen at random. The result codes for the antibody's two gripping tips. Each cell ends up with just one design.
    figure:
      alt: One V, one D and one J segment are picked from rows of alternatives and joined. They form part of the tips of a Y-shaped antibody, which has two heavy and two light chains.
      drawing:
        height: 220
        svg: |
          <path d="M8 36H312" color=muted/>
          <repeat n=8><rect x={12+i*17} y=26 w=13 h=20 rx=2 fill=orange-mid opacity="{i == 5 ? 1 : 0.4}"/></repeat><repeat n=6><rect x={162+i*13} y=26 w=9 h=20 rx=2 fill=green-mid opacity="{i == 1 ? 1 : 0.4}"/></repeat><repeat n=4><rect x={252+i*15} y=26 w=11 h=20 rx=2 fill=purple-mid opacity="{i == 0 ? 1 : 0.4}"/></repeat>
          <g bold><text x=78 y=13 color=orange>About 40 V</text><text x=198 y=13 color=green>23 D</text><text x=280 y=13 color=purple>6 J</text></g>
          <path d="M104 48L144 72M179 48L163 72M257 48L178 72" color=muted sw=1/><rect x=132 y=72 w=26 h=16 fill=orange-mid/><rect x=158 y=72 w=10 h=16 fill=green-mid/><rect x=168 y=72 w=14 h=16 fill=purple-mid/>
          <repeat n=2><g transform="translate(160 0) scale({1-2*i} 1)" fill=none sw=10><path d="M7 208V158L26 138" stroke=blue-mid/><path d="M27 137l4 -4" stroke=purple-mid/><path d="M34 130l2 -2" stroke=green-mid/><path d="M40 124l12 -13" stroke=orange-mid/><path d="M26 158L62 120" stroke=grey-mid/></g></repeat>
          <label x=60 y=194 to=152,190>Heavy chain</label><label x=264 y=172 to=202,142>Light chain</label><label x=48 y=96 to=103,114>Gripping tip</label>
  combinations:
    estimate: An antibody's heavy chain uses one of 40 V, one of 23 D and one of 6 J segments. It pairs with any of 300 light chains. How many antibodies are possible?
    answer: 1.656
    unit: million
    tolerance: 0.05
    hint: Independent choices multiply.
    why: 40 × 23 × 6 = 5,520 heavy chains, and 5,520 × 300 is about 1.7 million. The joins are also deliberately sloppy, which raises the total to many billions.
  selection:
    text: Each B cell wears its antibody on its surface and waits. Anything that an antibody binds is an **antigen**. A cell that meets its antigen, and gets a go-ahead from a helper T cell, divides into a **clone**. Some become antibody factories, and others long-lived **memory cells**.
    figure:
      alt: Five B cells carry differently shaped receptors. A triangular antigen fits only the one with a V-shaped receptor. That cell multiplies, and its clone releases antibodies.
      drawing:
        height: 204
        sliders:
          s: { label: Stage, stages: [Waiting, Selected, Multiplied, Secreting], value: 1 }
        let:
          hues: [blue-mid, green-mid, orange-mid, purple-mid, pink-mid]
          tips: ['M-9 -38v10h18v-10', 'M-9 -37a9 9 0 0 0 18 0', 'M-10 -42L0 -28L10 -42', 'M-10 -28h20', 'M-4 -42v14h8v-14']
        svg: |
          <repeat n=5><g transform="translate({40+i*60} 62)" opacity="{s == 0 or i == 2 ? 1 : 0.35}"><path d="M0 -18v-10{tips[i]}" sw=2.5/><circle r=19 fill={hues[i]}/><circle r=10 fill=black opacity=0.18/></g></repeat>
          <path if="s > 0" d="M148 12h24l-12 17Z" fill=red-mid/>
          <repeat n=6><g if="s > 1"><path d="M160 84L{45+i*46} 108" color=line sw=1.5/><g transform="translate({45+i*46} 144) scale(0.8)"><path d="M0 -18v-10{tips[2]}" sw=2.5/><circle r=19 fill=orange-mid/><circle r=10 fill=black opacity=0.18/></g></g></repeat>
          <repeat n=14><path if="s > 2" d="M0 8V0L-6 -7M0 0L6 -7" transform="translate({24+i*21} {178+12*noise(i)}) rotate({200*noise(i+9)})" color=orange sw=2.5/></repeat>
  delay:
    estimate: A new germ is matched by 100 B cells, and about 100,000 are needed to control it. If they double every 12 hours, how long does that take?
    answer: 5
    unit: days
    tolerance: 0.05
    hint: How many doublings give a thousandfold increase?
    why: Ten doublings take five days. That wait is much of the reason that a new infection lasts about a week.
  second-time:
    tap: A mouse recovered from germ A last year. Today it meets A and an unrelated germ, B, together. How does it make antibodies?
    answer: Quickly against A, and slowly against B
    wrong:
      Quickly against both of them: Memory is a larger clone of particular cells, not a general strengthening.
      Slowly against both of them: Memory cells for A are still present in large numbers.
      Against A only: Rare cells that fit B are waiting too.
    hint: Count the matching cells at the start, for each germ.
    why: The clone that fits A is already large. The few cells that fit B have to start from the beginning.
  maturation:
    text: The clone also improves. As its cells divide, they mutate their antibody genes at a very high rate, then compete for scarce antigen. Those that grip best survive. It is evolution by natural selection, run inside a lymph node in a few weeks.
  grip:
    sort: Order these antibodies from one person by how tightly, on average, they bind a vaccine's antigen.
    answer: [From random B cells before vaccination, Made one week after the first dose, Made two months after the first dose, Made two months after a later booster]
    ends: [Weakest, Tightest]
    hint: Count the rounds of selection behind each.
    why: Random antibodies mostly do not fit at all. The first responders fit roughly, and each further round of mutation and competition refines them.
  myeloma:
    gap: A patient's blood is flooded with antibody molecules that are all exactly identical. The likeliest source is ___.
    answer: one B cell turned cancerous
    wrong: [an ordinary infection, a course of several vaccines]
    hint: A germ has many different features, and each selects its own clones.
    why: One design means one clone. Infections and vaccines rouse many clones at once, so a single antibody in great excess is a sign of the cancer myeloma.
