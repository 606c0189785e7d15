takeaway: Changes spread over different areas, so speech often varies gradually across a map, and the lines between languages are drawn partly by politics.
keywords: [dialect, language or dialect, continuum, isogloss, mutual intelligibility, Dutch, German, standard language]
steps:
  walk:
    title: Where does Dutch stop?
    text: Imagine walking from Amsterdam to the Alps in 1850. Each village understands the next with ease. Yet the people at the two ends cannot understand each other. At what point did the language change?
    audio:
      - { label: "“I make that” in Dutch", alt: ik maak dat, say: ik maak dat, language: nl-NL }
      - { label: In German, alt: ikh MAH-khuh dass, say: ich mache das, language: de-DE }
    reveal: Nowhere in particular. Small differences simply added up. Such a chain is a **dialect continuum**.
  rhine:
    text: A line on a map between two ways of saying something is an **isogloss**. Long ago, southern German changed *p*, *t* and *k* into hissing sounds. Along the Rhine, the new forms reach different distances north in different words. Travel upriver, and cross the lines one at a time.
    figure:
      alt: From north to south lie Kleve, Düsseldorf, Cologne, Koblenz, Mainz and Karlsruhe. Between them run five lines, where ik becomes ich, maken machen, Dorp Dorf, dat das and Appel Apfel.
      caption: A schematic map of traditional dialects. The words mean I, make, village, that and apple.
      drawing:
        height: 236
        sliders:
          town: { label: Towns travelled south, min: 0, max: 5, step: 1, value: 2 }
        let:
          towns: [Kleve, Düsseldorf, Cologne, Koblenz, Mainz, Karlsruhe]
          xs: [40, 66, 76, 100, 124, 128]
          north: [ik, maken, Dorp, dat, Appel]
          south: [ich, machen, Dorf, das, Apfel]
        svg: |
          <rect x=4 y=2 w=216 h=232 rx=10 fill=green-soft/><path d="M18 6L40 20Q62 34 66 59L76 98Q84 124 100 137Q104 176 124 176Q140 190 128 215L120 232" color=blue-mid sw=5/>
          <repeat n=5><path d="M6 {39.5+i*39}H232" color=muted dashed sw=1.3/></repeat>
          <repeat n=6><circle cx={xs[i]} cy={20+i*39} r=4 fill=ink/><text x={xs[i]+15} y={20+i*39} anchor=start bold>{towns[i]}</text></repeat>
          <circle cx={xs[town]} cy={20+town*39} r=10 fill=none stroke=orange sw=3/>
          <repeat n=5><box x=274 y={39.5+i*39} w=80 h=30 bold color="{town > i ? 'orange' : 'blue'}">{town > i ? south[i] : north[i]}</box></repeat>
  locate:
    tap: An old dialect recording has *ich*, *Dorf*, *dat* and *Appel*. Where is the speaker from?
    figure: rhine
    answer: Koblenz
    wrong:
      Cologne: Cologne lies north of the line for "village", and says *Dorp*.
      Mainz: Mainz lies south of the line for "that", and says *das*.
      Karlsruhe: There, all five words have the southern form.
    hint: Each word puts the speaker north or south of one line.
    why: "*Dorf* is south of the third line, and *dat* is north of the fourth. Only one strip lies between them."
  differences:
    sort: Order these towns by how many of the five words they say differently from Düsseldorf.
    figure: rhine
    answer: [Kleve, Koblenz, Mainz, Karlsruhe]
    ends: [Fewest, Most]
    hint: Count the lines that you would cross.
    why: They differ in one, two, three and four words. In a continuum, difference grows with distance.
  waves:
    text: Changes spread through contact, like ripples from stones thrown into different parts of a pond. Each covers its own area, so no neat family tree results. Where contact is blocked, by mountains or an old frontier, many ripples stop together, and the isoglosses form a **bundle**.
    figure:
      alt: Five villages lie in a row. Three overlapping rings each enclose a different set of them. Two rings end together at a mountain before the last village.
      drawing:
        height: 130
        svg: |
          <ellipse cx=62 cy=65 rx=56 ry=42 fill=blue-mid fill-opacity=0.2 stroke=blue/><ellipse cx=148 cy=65 rx=86 ry=58 fill=orange-mid fill-opacity=0.15 stroke=orange/><ellipse cx=174 cy=65 rx=55 ry=38 fill=purple-mid fill-opacity=0.2 stroke=purple/>
          <repeat n=4><icon name=house x={36+i*54} y=65 size=28/></repeat><icon name=house x=300 y=65 size=28/><path d="M230 90L256 32L282 90Z" fill=grey-mid/><path d="M248 50L256 32L264 50L256 46Z" fill=white/>
  compounding:
    estimate: In a simple model, each step along a chain of villages keeps 95% of the words that have survived so far. What percentage is still shared with the first village after 14 steps?
    answer: 49
    unit: '%'
    tolerance: 0.1
    hint: Multiply by 0.95 at every step, rather than subtracting.
    why: 0.95¹⁴ ≈ 0.49. Every pair of neighbours is nearly identical, yet the two ends share only half of their words.
  politics:
    title: So what is a language?
    text: The usual test is whether speakers understand each other, but names often follow politics instead. Norwegians and Swedes converse fairly easily, yet have two "languages". Mandarin and Cantonese speakers cannot, yet are often said to speak "dialects". A standard language is itself a dialect, chosen for schools and government.
  paradox:
    tap: Villages A and B understand each other, and so do B and C. But A and C do not. What goes wrong if "same language" means "able to understand each other"?
    answer: A and C would be both the same language and different ones
    wrong:
      B would turn out to have no language of its own at all: B speaks as fully as anyone. The trouble is in grouping it.
      All three would have to count as separate languages: By this test, A and B clearly belong together.
    hint: If A equals B, and B equals C, what should follow?
    why: Sameness carries along a chain, but understanding does not. Any boundary in a continuum separates neighbours who understand each other.
  border:
    gap: Children on one side of the Dutch–German border now grow up with standard Dutch, and those on the other with standard German. Over time, the isoglosses should ___.
    answer: bundle along the border
    wrong: [spread out more evenly, vanish altogether, stay where they were]
    hint: Who now talks to whom?
    why: Each side is moving towards its own standard. A political line is turning a gentle slope into a cliff.
