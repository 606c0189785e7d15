takeaway: Oral traditions can carry real information across centuries, but they change in predictable ways, so historians examine how each was transmitted and test it against independent evidence.
keywords: [oral tradition, oral history, memory, Vansina, genealogy, griot, legend, floating gap, tsunami, storytelling]
steps:
  night-wave:
    title: A winter night
    text: Peoples of North America's Pacific coast told of a winter night when the ground shook and the sea swept villages away. Outsiders filed it as myth. Then geologists found drowned forests there, whose last ring grew in 1699. And Japanese records describe a tsunami in January 1700 with no earthquake.
    figure:
      alt: A tsunami crosses the North Pacific from the Cascadia coast of North America to Japan, taking about ten hours.
      map:
        projection: globe
        center: 45N 172W
        places: |
          Cascadia: 47N 125W @orange
          Japan: 39N 142E
        greatCircles: |
          Cascadia -> Japan: About 10 hours @blue
  independent:
    tap: Working back from Japanese records puts the Cascadia earthquake at about 9 pm on 26 January 1700. Why does it matter that the stories of a winter night were written down before anyone knew this?
    answer: The tellers cannot have got it from the scientists
    wrong:
      A story becomes accurate once it is written down: Writing fixes a version, true or false.
      Older versions of a story are always the truer ones: Not always. An early collector may have misheard or embellished.
      It shows that every detail in the stories is literal: The records agree on the season and the time of day, and on no more than that.
    hint: When is agreement between two sources worthless?
    why: Agreement counts only between independent sources. Traditions readily absorb material from books and visitors, a process that historians call feedback.
  transmission:
    text: Jan Vansina, working in Central Africa, argued that a tradition should be criticised like a manuscript, as the end of a chain of copies. Some chains are tightly controlled. Rwanda's court poems were learnt word for word by specialist families. Others are retold freely by anyone, to suit the audience.
  stability:
    sort: Order these by how well you would expect their wording to survive two centuries.
    answer: [A family anecdote told at meals, An epic with a fixed plot that each bard improvises, A sacred verse drilled by specialists who check each other]
    ends: [Least stable, Most stable]
    hint: Look for fixed form, training and penalties for error.
    why: Metre and checking act as error correction, which is how India's Vedas were preserved for millennia. Stable wording does not prove that the original statement was true.
  charter:
    text: Change is not random. Around 1900, the Gonja of Ghana told British officials that their founder had seven sons, one for each division of the state. Two divisions later ceased to exist. By the anthropologist Jack Goody's account, how many sons had he some sixty years on?
    reveal: "**Five.** The genealogy described the present."
  gap-figure:
    text: Many traditions share a shape. They are rich for the last three generations or so, and rich again for the time of origins. Between lies what Vansina called the **floating gap**, where names drop out. As time passes the gap widens, but tellers join its edges, so that the founder never seems to get further away.
    figure:
      alt: A line of rulers. The first two and the latest three are remembered. As generations pass, more and more in between are forgotten, and the recited list stays five names long.
      caption: A schematic model.
      drawing:
        height: 170
        sliders:
          generationCount: { label: Generations so far, min: 5, max: 14, step: 1, value: 8 }
        svg: |
          <text x=8 y=12 anchor=start bold>What happened</text><text x=8 y=158 anchor=start bold>What is recited</text>
          <repeat n=5><g transform="translate({17+i*22} 122)" fill="{i < 2 ? 'purple-mid' : 'teal-mid'}"><circle cx=0 cy=-10 r=5.5/><path d="M-7 18L-6 -1Q0 -6 6 -1L7 18Z"/></g></repeat>
          <repeat n={generationCount}><g transform="translate({17+i*22} 46)" fill="{i < 2 ? 'purple-mid' : i >= generationCount-3 ? 'teal-mid' : 'line'}"><circle cx=0 cy=-10 r=5.5/><path d="M-7 18L-6 -1Q0 -6 6 -1L7 18Z"/></g></repeat>
          <repeat n=5><path d="M{17+22*(i < 2 ? i : generationCount-5+i)} 68L{17+i*22} 102" color=muted sw=1 dashed/></repeat>
  telescoping:
    estimate: In this model twelve generations have really passed. A historian counts the recited names and allows 25 years for each. By how much does she underestimate the dynasty's age?
    figure: gap-figure
    answer: 175
    unit: years
    tolerance: 0.04
    hint: Count the generations that have dropped out.
    why: She gets 5 × 25 = 125 years instead of 300. This is telescoping. The opposite error occurs too, when brothers or rivals are remembered as a line of fathers and sons.
  eclipse:
    gap: A tradition links a king to a total eclipse, eight generations before a ruler of 1900. Generations here average 25 to 30 years, and the list seems complete. The eclipse that fits is that of ___.
    answer: "1680"
    wrong: ["1520", "1605", "1795"]
    hint: Turn the count into a range of years before choosing.
    why: Eight generations span 200 to 240 years, giving 1660 to 1700. Such anchors need care, because with a loose enough range some eclipse will always fit.
  distortions:
    match: Match each feature of a tradition to the process that probably produced it.
    answer:
      The founder is said to have invented every craft: Deeds gather round a famous name
      Newly allied clans turn out to descend from brothers: The past is fitted to the present
      An elder's account repeats a schoolbook's error: Feedback from writing
      A 400-year-old dynasty lists only six kings: The middle has dropped out
    hint: Ask what has been added, moved or lost, and who benefits.
    why: Knowing the typical distortions tells you what to trust. A detail that serves nobody's present interest, or embarrasses the teller, is the likeliest to be old.
