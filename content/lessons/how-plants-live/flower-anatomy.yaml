takeaway: "A flower is four rings of parts: sepals protect, petals advertise, stamens make pollen and the pistil holds the future seeds."
keywords: [flower, petal, sepal, stamen, pistil, stigma, ovary, ovule, pollen, courgette]
steps:
  which-part:
    title: What is a flower for?
    text: A flower has one job, which is to make seeds. Suppose that you snip off all its petals. Could it still do that job?
    reveal: "**Yes**, as long as pollen still reaches it. The working parts are the small ones in the middle."
    icon: hibiscus
  four-rings:
    text: Most flowers share one plan, with four rings of parts set one inside another. Here is a flower cut down the middle. Take it apart, working inwards from the outside.
    figure:
      alt: A flower in section. Green sepals are outermost, then pink petals, then stamens with yellow tips, and a vase-shaped pistil in the centre.
      drawing:
        height: 226
        sliders:
          s: { label: Ring, stages: [Sepals, Petals, Stamens, Pistil], value: 0 }
        let:
          notes: [Sepals wrapped and guarded the bud, Petals catch the eye of visitors, Stamens make a dust called pollen, The pistil holds the future seeds]
          names: [Sepal, Petal, Stamen, Pistil]
          targetX: [216, 236, 208, 174]
          targetY: [156, 92, 58, 128]
        svg: |
          <path d="M155 188V168Q142 162 140 150h40Q178 162 165 168V188Z" fill=green-mid/>
          <path d="M150 150C96 90 116 8 160 8C204 8 224 90 170 150Z" fill=pink-mid opacity="{s < 2 ? 0.55 : 0.06}"/>
          <repeat n=2 as=j><g transform="translate(160 0) scale({1-j*2} 1)">
            <path d="M16 154Q50 136 86 160Q50 172 16 158Z" fill=green-mid stroke=green sw=1 opacity="{s < 1 ? 1 : 0.1}"/>
            <path d="M17 151C34 110 44 30 96 30C140 44 104 138 17 151Z" fill=pink-mid stroke=pink sw=1 opacity="{s < 2 ? 1 : 0.08}"/>
            <g opacity="{s < 3 ? 1 : 0.1}"><path d="M16 150Q44 120 47 66M14 150Q32 116 25 60" color=#C9A53A sw=2.5/><ellipse cx=47 cy=59 rx=6 ry=11 fill=yellow-mid stroke=#8A6D1B sw=1/><ellipse cx=25 cy=53 rx=6 ry=11 fill=yellow-mid stroke=#8A6D1B sw=1/></g>
          </g></repeat>
          <path d="M156 48V98C136 110 136 146 150 151h20C184 146 184 110 164 98V48Q174 42 168 36Q160 40 152 36Q146 42 156 48Z" fill=#A9D66B stroke=#4B7A2A sw=1.2/>
          <ellipse cx=160 cy=128 rx=11 ry=17 fill=#5F9437/><repeat n=6><circle cx={155.5+i%2*9} cy={119+floor(i/2)*9} r=3.4 fill=white/></repeat>
          <label x=286 y=140 to={targetX[s]},{targetY[s]} bold>{names[s]}</label>
          <text x=160 y=210 bold>{notes[s]}</text>
  beetle:
    sort: A grub chews straight from the outside of a closed bud to its centre. Order what it meets.
    answer: [A tough green wrapper, Folded sheets of colour, Stalks tipped with yellow dust, A chamber of future seeds]
    ends: [Outside, Centre]
    hint: Work out which ring each description means.
    why: It passes through the sepals, the petals and the stamens before it reaches the pistil. The most precious part has the most layers around it.
  pollen-tube:
    text: Pollen lands on the pistil's sticky tip, the **stigma**. But the future seeds, called **ovules**, are shut in the **ovary** far below. So each grain grows a tube down to one ovule, and sends a male cell along it to join the egg inside. That ovule can now become a seed.
    figure:
      alt: A pistil in section. A pollen grain on the stigma has grown a long tube down the stalk into the ovary, where it reaches one of four ovules.
      drawing:
        height: 210
        svg: |
          <path d="M150 38V104C104 120 108 192 144 198V208h32V198C212 192 216 120 170 104V38Q192 30 184 20Q160 26 136 20Q128 30 150 38Z" fill=#A9D66B stroke=#4B7A2A sw=1.5/>
          <ellipse cx=160 cy=154 rx=31 ry=34 fill=#5F9437/><path d="M160 118V190" color=#A9D66B sw=7/>
          <repeat n=4><ellipse cx={145+i%2*30} cy={142+floor(i/2)*25} rx=11 ry=9 fill=white/><circle cx={145+i%2*30} cy={142+floor(i/2)*25} r=2.5 fill=pink-mid/></repeat>
          <path d="M170 18Q160 34 161 60T160 126Q160 140 171 142" color=#C76A12 sw=2.5/><path d="M148 18Q155 34 155 62" color=#C76A12 sw=2.5/>
          <g fill=yellow-mid stroke=#8A6D1B sw=1><circle cx=171 cy=16 r=6/><circle cx=147 cy=16 r=6/></g>
          <label x=262 y=16 to=178,15>Pollen grain</label><label x=62 y=30 to=138,26>Stigma</label>
          <label x=262 y=80 to=162,80>Pollen tube</label><label x=54 y=146 to=122,150>Ovary</label>
          <label x=266 y=168 to=183,168 w=80>Ovule, with its egg</label>
  count-seeds:
    gap: A pea flower has 8 ovules. Only 5 grains of pollen ever reach its stigma. Its pod can hold at most ___ full-grown peas.
    answer: 5
    accept: [five]
    hint: How many ovules can one grain serve?
    why: Each seed needs its own pollen grain. The 3 ovules that miss out stay as specks, which you can often find in a real pod.
  florist:
    tap: Lily pollen stains clothes, so florists snip off the parts that make it. What do they remove?
    answer: The tips of the stamens
    wrong:
      The sticky stigma: The stigma catches pollen. It does not make any.
      The ovules in the ovary: Those are the future seeds, and they wait for pollen to come to them.
      The edges of all the petals: Pollen may spill on the petals, but it is made elsewhere.
    hint: Separate the part that sends pollen from the part that receives it.
    why: Each stamen ends in a little bag of pollen. With those gone, the lily keeps its looks and sheds no dust.
  courgettes:
    title: Half a plan each
    text: Not every flower has all four rings. A courgette plant bears two kinds, which look alike from above. One kind has stamens but no pistil. The other has a pistil but no working stamens, and its ovary sits below the petals.
    figure:
      alt: Two yellow courgette flowers. Flower A stands on a thin stalk. Flower B has a long green swelling just beneath its petals.
      drawing:
        height: 190
        svg: |
          <path d="M84 96Q80 140 86 184" color=green-mid sw=5/><path d="M236 160V184" color=green-mid sw=8/>
          <rect x=223 y=96 w=26 h=72 rx=13 fill=#3F8A3C/><path d="M231 106V158M241 106V158" color=white opacity=0.3 sw=1.5/>
          <repeat n=2><g transform="translate({84+i*152} 0)">
            <path d="M-30 44L-32 12L0 28L32 12L30 44Z" fill=orange-mid/>
            <path d="M-10 98C-26 80 -20 56 -58 28Q-32 26 -18 42Q-10 26 0 18Q10 26 18 42Q32 26 58 28C20 56 26 80 10 98Z" fill=yellow-mid stroke=#C98A12 sw=1/>
            <path d="M0 94V28M-6 94Q-14 56 -44 33M6 94Q14 56 44 33" color=#C98A12 sw=1/>
            <path d="M-10 101L-21 80L-7 92L0 78L7 92L21 80L10 101Z" fill=green-mid/>
            <text x=-46 y=110 bold size=16>{i == 0 ? 'A' : 'B'}</text>
          </g></repeat>
  paintbrush:
    tap: No bees can get into your greenhouse. To get seeds from these courgette flowers, how should you move pollen with a paintbrush?
    figure: courgettes
    answer: From A to B
    wrong:
      From B to A: The swelling under B is an ovary, so B is the one that receives pollen.
      Either way works: Each flower has only half of the working parts, so only one of them makes pollen.
    hint: Find the ovary first.
    why: B has the ovary, which already looks like a tiny courgette. A has the stamens, and drops off once it has shed its pollen.
  faults:
    match: Four flowers each have one faulty part. Match the fault to its result.
    answer:
      Sepals missing: The young bud dries out
      Petals small and dull: Few insects call
      Stamens empty: Visitors carry no pollen away
      Stigma not sticky: Arriving pollen falls off
    hint: Give each part its job, then take that job away.
    why: Sepals protect, petals advertise, stamens send pollen out and the stigma catches what comes in.
